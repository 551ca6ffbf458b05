import { Card, Column, Divider, ListGroupSkeleton, Row, Skeleton } from '../ui';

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

/** The shape of a car's three lines of text beside its artwork. */
export function VehicleRowSkeleton() {
  return (
    <Row gap="md">
      <Column isFlexible gap="sm">
        <Skeleton height={18} width="70%" />
        <Skeleton height={14} width="45%" />
        <Skeleton height={20} width="55%" />
      </Column>
      <Skeleton height={48} width="36%" radius="control" />
    </Row>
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
          <VehicleRowSkeleton />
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
          <VehicleRowSkeleton />
          <Skeleton height={4} radius="full" />
          <Skeleton height={18} width="40%" />
        </Card>
      </Column>
      <Column gap="sm">
        <Skeleton height={14} width={96} />
        <Card>
          <VehicleRowSkeleton />
        </Card>
      </Column>
    </Column>
  );
}
