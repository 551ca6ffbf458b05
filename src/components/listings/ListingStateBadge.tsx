import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { ListingSummary } from '../../services/api/generated';
import { Badge } from '../ui';

/** Opaque, so that it is legible over a photo. Renders nothing for an available car. */
export function ListingStateBadge({
  state,
  style,
}: {
  state: ListingSummary['state'];
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  return (
    state !== 'available' && (
      <View style={[styles.backing, style]}>
        <Badge
          label={t(`listings.state.${state}`)}
          tone={state === 'reserved' ? 'warning' : 'negative'}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.full, backgroundColor: colors.surface },
});
