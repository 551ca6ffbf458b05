import { Card, Column, Divider, Row, Skeleton } from '../ui';
import { VehicleSummarySkeleton } from '../vehicles/VehicleSummary';

function ValueRowSkeleton({ height }: { height: number }) {
  return (
    <Row justify="space-between">
      <Skeleton height={height} width="40%" />
      <Skeleton height={height} width="26%" />
    </Row>
  );
}

export function EstimateSkeleton() {
  return (
    <Column gap="section">
      <Card isLarge>
        <Column align="center">
          <Skeleton height={14} width="28%" />
          <Skeleton height={44} width="88%" />
          <Skeleton height={24} radius="full" />
        </Column>
        <Skeleton height={152} />
        <Divider />
        <ValueRowSkeleton height={22} />
        <Skeleton height={14} width="32%" />
      </Card>
      <Column>
        <Skeleton height={22} width="40%" />
        <Card>
          {[0, 1, 2, 3, 4].map(index => (
            <ValueRowSkeleton key={index} height={20} />
          ))}
        </Card>
      </Column>
    </Column>
  );
}

export function OwnedVehicleSkeleton() {
  return (
    <Card isLarge>
      <VehicleSummarySkeleton />
      <Divider />
      <Skeleton height={14} width="42%" />
      <Skeleton height={26} width="60%" />
      <Skeleton height={44} radius="control" />
    </Card>
  );
}
