import { Card, Column, FieldSkeleton, Row, Skeleton } from '../ui';

function OrderedCarSkeleton() {
  return (
    <Row gap="md">
      <Skeleton height={86} width="36%" radius="control" />
      <Column isFlexible gap="sm">
        <Skeleton height={18} width="66%" />
        <Skeleton height={12} width="50%" />
        <Skeleton height={12} width="36%" />
        <Skeleton height={18} width="60%" />
      </Column>
    </Row>
  );
}

export function CheckoutSkeleton() {
  return (
    <Column gap="section">
      <Card isLarge>
        <OrderedCarSkeleton />
        <Skeleton height={4} />
        <Skeleton height={14} width="52%" />
      </Card>
      <Column>
        <Skeleton height={26} width="54%" />
        <Row>
          {[0, 1, 2].map(index => (
            <Column key={index} isFlexible>
              <Skeleton height={84} />
            </Column>
          ))}
        </Row>
        <Skeleton height={14} width="80%" />
      </Column>
      <Column>
        <FieldSkeleton />
        <Row>
          {[0, 1, 2, 3].map(index => (
            <Skeleton key={index} height={36} width={56} radius="full" />
          ))}
        </Row>
      </Column>
    </Column>
  );
}

export function OrderSkeleton() {
  return (
    <Column gap="section">
      <Column>
        <Skeleton height={22} width={96} radius="full" />
        <Skeleton height={34} width="72%" />
        <Skeleton height={16} width="88%" />
      </Column>
      <Card isLarge>
        <OrderedCarSkeleton />
      </Card>
      <Skeleton height={20} width={80} />
      {[0, 1, 2, 3].map(index => (
        <Row key={index} gap="md">
          <Skeleton height={22} width={22} radius="full" />
          <Skeleton height={16} width="40%" />
        </Row>
      ))}
    </Column>
  );
}

export function OrderListSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton height={14} width={88} />
      {[0, 1].map(index => (
        <Card key={index} isLarge>
          <Row gap="md">
            <Column isFlexible gap="sm">
              <Skeleton height={22} width={96} radius="full" />
              <Skeleton height={18} width="80%" />
              <Skeleton height={12} width="50%" />
            </Column>
            <Skeleton height={86} width="36%" radius="control" />
          </Row>
          <Skeleton height={4} />
          <Row justify="space-between">
            <Skeleton height={16} width={88} />
            <Skeleton height={16} width={64} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
