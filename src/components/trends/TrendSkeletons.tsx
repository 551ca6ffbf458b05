import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { FigureStripSkeleton } from '../charts/FigureStrip';
import { Card, Column, Divider, Row, Skeleton } from '../ui';

const BAR_WIDTHS = ['84%', '70%', '62%', '50%', '44%', '38%', '32%'] as const;
const CHIP_WIDTHS = [64, 80, 80];
const COLUMN_HEIGHTS = [72, 96, 120, 104, 116, 148, 124, 132, 108, 84, 92, 48];

function MonthSkeleton() {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <Skeleton height={26} width={148} />
      </Column>
      {[0, 1].map(index => (
        <Skeleton
          key={index}
          height={sizes.touchTarget}
          width={sizes.touchTarget}
          radius="full"
        />
      ))}
    </Row>
  );
}

/** Three lines of text beside a car. */
function ModelSkeleton() {
  return (
    <Row>
      <Column isFlexible gap="sm">
        <Skeleton height={12} width="55%" />
        <Skeleton height={26} width="70%" />
        <Skeleton height={14} width="85%" />
      </Column>
      <Skeleton height={52} width="44%" />
    </Row>
  );
}

function BarSkeletons({ barCount }: { barCount: number }) {
  return BAR_WIDTHS.slice(0, barCount).map(width => (
    <Row key={width} gap="md">
      <Skeleton height={26} width={26} />
      <Column isFlexible gap="sm">
        <Row justify="space-between">
          <Skeleton height={16} width={96} />
          <Skeleton height={16} width={36} />
        </Row>
        <Skeleton height={14} width={width} />
      </Column>
    </Row>
  ));
}

export function TrendsSkeleton() {
  return (
    <>
      <MonthSkeleton />
      <Card isLarge isFlush>
        <Column style={styles.summary}>
          <ModelSkeleton />
        </Column>
        <Divider />
        <FigureStripSkeleton />
      </Card>
      <Row>
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton key={index} height={36} width={width} radius="full" />
        ))}
      </Row>
      <BarSkeletons barCount={BAR_WIDTHS.length} />
    </>
  );
}

export function TrendsCardSkeleton({ isFeatured }: { isFeatured?: boolean }) {
  return (
    <Card isLarge>
      {isFeatured ? <ModelSkeleton /> : <Skeleton height={18} width="60%" />}
      <BarSkeletons barCount={3} />
      <Divider />
      <Skeleton height={18} width="40%" />
    </Card>
  );
}

export function ModelTrendSkeleton() {
  return (
    <>
      <MonthSkeleton />
      <Card isLarge>
        <ModelSkeleton />
        <Skeleton height={12} width="40%" />
      </Card>
      <Row align="flex-end" gap="md" style={styles.chart}>
        {COLUMN_HEIGHTS.map(height => (
          <Column key={height} isFlexible>
            <Skeleton height={height} radius="small" />
          </Column>
        ))}
      </Row>
      <Skeleton height={12} width="30%" />
      <Skeleton height={sizes.touchTarget} radius="control" />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  chart: { height: 176 },
});
