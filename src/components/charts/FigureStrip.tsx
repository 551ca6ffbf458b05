import { StyleSheet } from 'react-native';
import { colors, spacing, type ColorName } from '../../constants/theme';
import { Column, Row, Skeleton, Text } from '../ui';

interface FigureCell {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled figures side by side, for a flush card. */
export function FigureStrip({ cells }: { cells: FigureCell[] }) {
  return (
    <Row gap="none" align="stretch" style={styles.strip}>
      {cells.map(({ label, value, color }, index) => (
        <Column
          key={index}
          accessible
          gap="none"
          justify="space-between"
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Text variant="micro" color="textSecondary">
            {label}
          </Text>
          <Text
            variant="subtitle"
            color={color}
            hasFigures
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function FigureStripSkeleton() {
  return (
    <Row gap="none" style={styles.strip}>
      {[0, 1, 2].map(index => (
        <Column key={index} isFlexible gap="sm" style={styles.cell}>
          <Skeleton height={11} width="70%" />
          <Skeleton height={19} width="50%" />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.xs,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
