import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { Estimate } from '../../services/api/generated';
import { AccentGlow, Badge, Card, Divider } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { VehicleCaption } from '../vehicles/VehicleHero';
import { PriceRange } from './PriceRange';

/** The price above the car that it is for. */
export function EstimateHero({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { formatName, formatSpecs } = useVehicleText();
  const { vehicle } = estimate;
  return (
    <Card isLarge style={styles.card}>
      <AccentGlow />
      <PriceRange estimate={estimate} />
      <ModelArtwork car={vehicle} />
      <Divider />
      <VehicleCaption
        car={vehicle}
        name={formatName(vehicle)}
        detail={formatSpecs(vehicle)}
        badge={
          vehicle.source === 'connected' && (
            <Badge
              icon={Link}
              tone="positive"
              label={t('estimate.result.fromMaker')}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.section },
});
