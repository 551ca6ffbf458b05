import { VisitSkeleton } from '../sale-requests/SaleRequestSkeleton';
import {
  Card,
  Column,
  Divider,
  FieldSkeleton,
  ListGroupSkeleton,
  Row,
  Skeleton,
} from '../ui';
import { VehicleSummarySkeleton } from '../vehicles/VehicleSummary';

export function ScheduleSkeleton() {
  return (
    <Column gap="section">
      <Column>
        <Skeleton height={14} width={96} />
        <Skeleton height={34} width="60%" />
      </Column>
      <Column>
        <Skeleton height={220} radius="cardLarge" />
        <Card>
          <VehicleSummarySkeleton />
          <Divider />
          <VehicleSummarySkeleton />
          <Divider />
          <VehicleSummarySkeleton />
        </Card>
      </Column>
    </Column>
  );
}

export function JobSkeleton() {
  return (
    <Column gap="section">
      <Card isLarge>
        <Skeleton height={140} radius="control" />
        <Row justify="space-between">
          <Skeleton height={22} width="45%" />
          <Skeleton height={22} width="28%" />
        </Row>
        <Skeleton height={16} width="30%" />
      </Card>
      <Column>
        <VisitSkeleton />
        <ListGroupSkeleton rowCount={1} />
      </Column>
    </Column>
  );
}

export function InspectionFormSkeleton() {
  return (
    <Column gap="section">
      <Card>
        <VehicleSummarySkeleton />
        <Divider />
        <Skeleton height={18} width="70%" />
      </Card>
      <Skeleton height={20} width={96} />
      <FieldSkeleton />
      <Column>
        <Skeleton height={14} width={96} />
        <Skeleton height={104} radius="control" />
      </Column>
    </Column>
  );
}
