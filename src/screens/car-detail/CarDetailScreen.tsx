import { CarGallery } from '../../components/car-detail/CarGallery';
import { CarOverview } from '../../components/car-detail/CarOverview';
import { DiagnosisSection } from '../../components/car-detail/DiagnosisSection';
import {
  isListingUnavailable,
  ListingUnavailable,
} from '../../components/car-detail/ListingUnavailable';
import { PriceCard } from '../../components/car-detail/PriceCard';
import { SensorySection } from '../../components/car-detail/SensorySection';
import { CarDetailSkeleton } from '../../components/car-detail/Skeletons';
import { SpecificationSection } from '../../components/car-detail/SpecificationSection';
import { HistorySection } from '../../components/history/HistorySection';
import { FavoriteButton } from '../../components/listings/FavoriteButton';
import { BuyBar } from '../../components/orders/BuyBar';
import { Column, QueryView, Screen } from '../../components/ui';
import { useListingDetail } from '../../hooks/useListingDetail';
import type { RootScreenProps } from '../../navigation/types';
import { formatPlate } from '../../utils/formatPlate';

export function CarDetailScreen({ route }: RootScreenProps<'CarDetail'>) {
  const query = useListingDetail(route.params.listingId);
  const loadedListing = query.currentData;
  if (isListingUnavailable(query.error)) {
    return <ListingUnavailable />;
  }
  return (
    <Screen
      title={loadedListing && formatPlate(loadedListing.plate)}
      headerAction={loadedListing && <FavoriteButton listing={loadedListing} />}
      footer={loadedListing && <BuyBar listing={loadedListing} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CarDetailSkeleton />}>
        {listing => (
          <>
            <CarGallery key={listing.id} listing={listing} />
            <CarOverview listing={listing} />
            <Column gap="xxl">
              <PriceCard listing={listing} />
              <SpecificationSection listing={listing} />
              <DiagnosisSection listing={listing} />
              <SensorySection listing={listing} />
              <HistorySection listing={listing} />
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
