import { Column, Row, Skeleton } from '../ui';

export function ListingRowSkeleton() {
  return (
    <Row gap="md">
      <Skeleton height={106} width="42%" />
      <Column isFlexible>
        <Skeleton height={16} width="70%" />
        <Skeleton height={12} width="86%" />
        <Skeleton height={20} width="60%" />
      </Column>
    </Row>
  );
}

export function ListingSkeleton() {
  return (
    <>
      <Skeleton height={320} radius="cardLarge" />
      <ListingRowSkeleton />
      <ListingRowSkeleton />
    </>
  );
}
