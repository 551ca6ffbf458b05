import { Skeleton } from '../ui';

export function SaleRequestSkeleton() {
  return (
    <>
      <Skeleton height={22} width={88} radius="full" />
      <Skeleton height={36} width="80%" />
      <Skeleton height={20} width="60%" />
      <Skeleton height={170} radius="cardLarge" />
      <Skeleton height={150} />
    </>
  );
}
