import { FigureStripSkeleton } from '../charts/FigureStrip';
import { Card, Column, Row, Skeleton } from '../ui';

export function ReportSkeleton() {
  return (
    <>
      <Card isLarge>
        <Row align="flex-start" justify="space-between">
          <Skeleton height={56} width={56} />
          <Skeleton height={22} width={88} />
        </Row>
        <Skeleton height={12} width="40%" />
        <Skeleton height={32} width="35%" />
        <Skeleton height={16} width="95%" />
        <Skeleton height={16} width="70%" />
        <Skeleton height={13} width="40%" />
      </Card>
      <Card isFlush>
        <FigureStripSkeleton />
      </Card>
      <Skeleton height={20} width={112} />
      <Card>
        {[0, 1, 2].map(index => (
          <Row key={index} gap="md" align="flex-start">
            <Skeleton height={12} width={12} radius="full" />
            <Column isFlexible gap="sm">
              <Skeleton height={13} width="35%" />
              <Skeleton height={18} width="60%" />
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
