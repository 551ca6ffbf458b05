import { StyleSheet, View } from 'react-native';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { Vehicle } from '../../services/api/generated';
import { Column, Row, Skeleton, Text } from '../ui';
import { ModelArtwork } from './ModelArtwork';
import { PlateBadge } from './PlateBadge';

/** The artwork, name, trim, mileage and plate of a car, in one row without a surrounding card. */
export function VehicleSummary({ vehicle }: { vehicle: Vehicle }) {
  const { formatName, formatSpecs } = useVehicleText();
  return (
    <Row gap="md">
      <Column isFlexible gap="xs">
        <Text variant="subtitle">{formatName(vehicle)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatSpecs(vehicle)}
        </Text>
        {!!vehicle.plate && <PlateBadge plate={vehicle.plate} />}
      </Column>
      <View style={styles.artwork}>
        <ModelArtwork car={vehicle} />
      </View>
    </Row>
  );
}

export function VehicleSummarySkeleton() {
  return (
    <Row gap="md">
      <Column isFlexible gap="sm">
        <Skeleton height={20} width="75%" />
        <Skeleton height={14} width="50%" />
        <Skeleton height={22} width={88} />
      </Column>
      <Skeleton height={56} width="40%" />
    </Row>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '40%' },
});
