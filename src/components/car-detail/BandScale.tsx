import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../constants/theme';
import { Column, Row, Text } from '../ui';

const MARKER_SIZE = 18;
const TRACK_HEIGHT = 6;

interface BandScaleProps {
  bands: Array<{ label: string; color: ColorName; isActive: boolean }>;
  /** 0 to 1, across the equally wide bands. */
  position: number;
}

/** Hidden from screen readers: the text beside it states the value and its band. */
export function BandScale({ bands, position }: BandScaleProps) {
  const percent = Math.min(Math.max(position, 0.01), 0.99) * 100;
  return (
    <Row aria-hidden gap="xs" align="flex-start" style={styles.scale}>
      {bands.map(({ label, color, isActive }) => (
        <Column key={label} isFlexible>
          <View
            style={[
              styles.band,
              { backgroundColor: colors[color] },
              !isActive && styles.inactiveBand,
            ]}
          />
          <Text
            variant="micro"
            color={isActive ? 'text' : 'textTertiary'}
            isCentered
          >
            {label}
          </Text>
        </Column>
      ))}
      <View style={[styles.marker, { left: `${percent}%` }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { paddingTop: (MARKER_SIZE - TRACK_HEIGHT) / 2 },
  band: { height: TRACK_HEIGHT, borderRadius: radii.full },
  inactiveBand: { opacity: 0.28 },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
