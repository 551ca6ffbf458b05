import { StyleSheet, View } from 'react-native';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { Vehicle } from '../../services/api/generated';
import { Column, Row, Text } from '../ui';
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

const styles = StyleSheet.create({
  artwork: { width: '40%' },
});
