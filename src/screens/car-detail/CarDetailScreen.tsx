import { useWindowDimensions } from 'react-native';
import {
  CarGallery,
  GALLERY_ASPECT_RATIO,
} from '../../components/car-detail/CarGallery';
import { CarOverview } from '../../components/car-detail/CarOverview';
import { DiagnosisSection } from '../../components/car-detail/DiagnosisSection';
import {
  isListingUnavailable,
  ListingUnavailable,
} from '../../components/car-detail/ListingUnavailable';
import { PriceCard } from '../../components/car-detail/PriceCard';
import { SensorySection } from '../../components/car-detail/SensorySection';
import { SpecificationSection } from '../../components/car-detail/SpecificationSection';
import { HistorySection } from '../../components/history/HistorySection';
import { FavoriteButton } from '../../components/listings/FavoriteButton';
import { BuyBar } from '../../components/orders/BuyBar';
import { Column, QueryView, Screen, Skeleton } from '../../components/ui';
import { useListingDetail } from '../../hooks/useListingDetail';
import type { RootScreenProps } from '../../navigation/types';
import { formatPlate } from '../../utils/formatPlate';

export function CarDetailScreen({ route }: RootScreenProps<'CarDetail'>) {
  const { width } = useWindowDimensions();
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
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={width / GALLERY_ASPECT_RATIO} />
            <Skeleton height={22} width="36%" />
            <Skeleton height={36} width="70%" />
            <Skeleton height={20} width="55%" />
            <Skeleton height={168} />
          </>
        }
      >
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
