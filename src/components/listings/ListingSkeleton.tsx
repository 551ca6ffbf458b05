import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Card, Column, Row, Skeleton } from '../ui';

export function ListingRowSkeleton() {
  return (
    <Card isFlush style={styles.row}>
      <View style={styles.thumbnail} />
      <Column isFlexible gap="sm" style={styles.rowDetails}>
        <Skeleton height={16} width="60%" />
        <Skeleton height={12} width="80%" />
        <Skeleton height={12} width="40%" />
        <Skeleton height={18} width="66%" />
        <Skeleton height={20} width={96} radius="full" />
      </Column>
    </Card>
  );
}

export function ListingSkeleton() {
  return (
    <Column>
      <Card isLarge isFlush>
        <View style={styles.picture} />
        <Column gap="sm" style={styles.cardDetails}>
          <Skeleton height={22} width="48%" />
          <Skeleton height={12} width="66%" />
          <Row justify="space-between">
            <Skeleton height={24} width="42%" />
            <Skeleton height={22} width={96} radius="full" />
          </Row>
        </Column>
      </Card>
      <ListingRowSkeleton />
      <ListingRowSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 7 / 4, backgroundColor: colors.skeleton },
  cardDetails: { padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  thumbnail: {
    width: '42%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card - spacing.sm,
    backgroundColor: colors.skeleton,
  },
  rowDetails: { paddingVertical: spacing.xs },
});
