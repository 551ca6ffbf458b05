import { Skeleton } from '../ui';

export function OrderSkeleton() {
  return (
    <>
      <Skeleton height={150} radius="cardLarge" />
      <Skeleton height={28} width="60%" />
      <Skeleton height={88} />
      <Skeleton height={200} radius="cardLarge" />
    </>
  );
}
