import { PageHeading, QueryView, Screen, Skeleton } from '../../components/ui';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { RootScreenProps } from '../../navigation/types';
import { useGetListingQuery } from '../../services/api/generated';

export function CarDetailScreen({ route }: RootScreenProps<'CarDetail'>) {
  const { formatName } = useVehicleText();
  const query = useGetListingQuery({ id: route.params.listingId });
  return (
    <Screen>
      <QueryView query={query} skeleton={<Skeleton height={240} />}>
        {listing => <PageHeading title={formatName(listing)} />}
      </QueryView>
    </Screen>
  );
}
