import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { OwnedVehicleSkeleton } from '../../components/estimate/EstimateSkeletons';
import { OwnedVehicleCard } from '../../components/estimate/OwnedVehicleCard';
import {
  Button,
  Column,
  EmptyState,
  QueryView,
  Screen,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useListMyVehiclesQuery } from '../../services/api/generated';

const SKELETON = (
  <Column>
    <OwnedVehicleSkeleton />
    <OwnedVehicleSkeleton />
  </Column>
);

export function MyCarsScreen({ navigation }: RootScreenProps<'MyCars'>) {
  const { t } = useTranslation();
  const query = useListMyVehiclesQuery();
  const openPlateEntry = () => navigation.navigate('PlateEntry');
  return (
    <Screen title={t('estimate.myCars.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={SKELETON}>
        {({ latestEstimates }) =>
          latestEstimates.length === 0 ? (
            <EmptyState
              icon={CarFront}
              title={t('estimate.myCars.emptyTitle')}
              detail={t('estimate.myCars.emptyDetail')}
              action={{
                label: t('estimate.myCars.add'),
                onPress: openPlateEntry,
              }}
            />
          ) : (
            <Column>
              {latestEstimates.map(estimate => (
                <OwnedVehicleCard
                  key={estimate.vehicle.id}
                  estimate={estimate}
                />
              ))}
              <Button
                label={t('estimate.myCars.addAnother')}
                icon={Plus}
                variant="plain"
                onPress={openPlateEntry}
              />
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}
