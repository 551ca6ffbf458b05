import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useDeviceAdapters } from '../../hooks/useServices';
import type { Coordinates } from '../../services/device/types';
import { Card, IconButton, Text } from '../ui';

const SEOUL_CITY_HALL = { lat: 37.5663, lng: 126.9779 };

interface AddressMapProps {
  pin: Coordinates | null;
  onMovePin(pin: Coordinates): void;
  onLocate(): void;
  onUnavailable(): void;
}

export function AddressMap({
  pin,
  onMovePin,
  onLocate,
  onUnavailable,
}: AddressMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDeviceAdapters();
  return (
    <Card isFlush isLarge>
      <MapView
        markers={[
          { id: 'pin', ...(pin ?? SEOUL_CITY_HALL), isSelected: pin !== null },
        ]}
        accessibilityLabel={t('address.map')}
        onPress={onMovePin}
        onUnavailable={onUnavailable}
        style={styles.map}
      />
      {/* Both overlays are at the top, because the provider's logo at the bottom must stay visible. */}
      <View style={styles.hint}>
        <Text variant="micro">
          {t(pin ? 'address.moveHint' : 'address.placeHint')}
        </Text>
      </View>
      <IconButton
        icon={LocateFixed}
        label={t('address.useLocation')}
        color="accent"
        onPress={onLocate}
        style={styles.locateButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 176 },
  hint: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    marginRight: sizes.touchTarget + spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  locateButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
