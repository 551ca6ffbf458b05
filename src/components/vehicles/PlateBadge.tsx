import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { formatPlate } from '../../utils/formatPlate';
import { Text } from '../ui';

/** A small Korean number plate. */
export function PlateBadge({ plate }: { plate: string }) {
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text variant="label" color="background" style={styles.number}>
        {formatPlate(plate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  band: { width: 7, backgroundColor: colors.accentDeep },
  number: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
