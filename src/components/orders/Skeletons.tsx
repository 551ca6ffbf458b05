import { Skeleton } from '../ui';

export function CheckoutSkeleton() {
  return (
    <>
      <Skeleton height={150} radius="cardLarge" />
      <Skeleton height={28} width="60%" />
      <Skeleton height={88} />
      <Skeleton height={200} radius="cardLarge" />
    </>
  );
}

export function OrderSkeleton() {
  return (
    <>
      <Skeleton height={22} width={96} radius="full" />
      <Skeleton height={36} width="80%" />
      <Skeleton height={20} width="60%" />
      <Skeleton height={260} radius="cardLarge" />
      <Skeleton height={150} />
    </>
  );
}
