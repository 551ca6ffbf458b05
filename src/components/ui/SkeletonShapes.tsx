import { sizes } from '../../constants/theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { Column, Row } from './Stack';

/** The shape of a PageHeading with a two-line title. */
export function HeadingSkeleton() {
  return (
    <Column>
      <Skeleton height={28} width="55%" />
      <Skeleton height={28} width="75%" />
      <Skeleton height={16} width="90%" />
    </Column>
  );
}

/** The shape of a TextField with its label. */
export function FieldSkeleton() {
  return (
    <Column>
      <Skeleton height={14} width={96} />
      <Skeleton height={sizes.control} radius="control" />
    </Column>
  );
}

/** The shape of a ListGroup whose rows have an icon and a detail. */
export function ListGroupSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      <Column gap="section">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton height={36} width={36} radius="control" />
            <Column isFlexible gap="sm">
              <Skeleton height={15} width="45%" />
              <Skeleton height={12} width="75%" />
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
