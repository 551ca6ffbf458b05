import { Card, Column, Divider, ListGroupSkeleton, Row, Skeleton } from '../ui';
import { VehicleSummarySkeleton } from '../vehicles/VehicleSummary';

/** The shape of a VisitCard. */
export function VisitSkeleton() {
  return (
    <Card isLarge>
      <Skeleton height={12} width={104} />
      <Row justify="space-between">
        <Skeleton height={28} width="40%" />
        <Skeleton height={32} width="28%" />
      </Row>
      <Divider />
      <Skeleton height={18} width="80%" />
    </Card>
  );
}

export function SaleRequestSkeleton() {
  return (
    <Column gap="section">
      <Column>
        <Skeleton height={22} width={88} radius="full" />
        <Skeleton height={34} width="80%" />
        <Skeleton height={18} width="60%" />
      </Column>
      <Column>
        <VisitSkeleton />
        <ListGroupSkeleton rowCount={1} />
        <Card>
          <VehicleSummarySkeleton />
        </Card>
      </Column>
    </Column>
  );
}

export function SaleListSkeleton() {
  return (
    <Column gap="section">
      <Column gap="sm">
        <Skeleton height={14} width={96} />
        <Card isLarge>
          <VehicleSummarySkeleton />
          <Skeleton height={4} radius="full" />
          <Skeleton height={18} width="40%" />
        </Card>
      </Column>
      <Column gap="sm">
        <Skeleton height={14} width={96} />
        <Card>
          <VehicleSummarySkeleton />
        </Card>
      </Column>
    </Column>
  );
}
