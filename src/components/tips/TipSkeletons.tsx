import { Card, Column, Divider, HeadingSkeleton, Row, Skeleton } from '../ui';
import { THUMBNAIL_SIZE } from './TipCover';

const PARAGRAPH_LINE_WIDTHS = ['100%', '94%', '98%', '88%', '56%'] as const;

function CaptionSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton height={11} width="40%" />
      <Skeleton height={20} width="85%" />
      <Skeleton height={13} width="95%" />
      <Skeleton height={13} width="60%" />
    </Column>
  );
}

export function TipListSkeleton() {
  return (
    <>
      <Card isLarge>
        <Skeleton height={164} />
        <CaptionSkeleton />
      </Card>
      {[0, 1, 2].map(index => (
        <Row key={index} gap="lg">
          <Column isFlexible>
            <CaptionSkeleton />
          </Column>
          <Skeleton height={THUMBNAIL_SIZE} width={THUMBNAIL_SIZE} />
        </Row>
      ))}
    </>
  );
}

export function TipArticleSkeleton() {
  return (
    <Column gap="section">
      <Skeleton height={176} radius="cardLarge" />
      <HeadingSkeleton />
      <Divider />
      <Column>
        <Skeleton height={22} width="70%" />
        {PARAGRAPH_LINE_WIDTHS.map(width => (
          <Skeleton key={width} height={15} width={width} />
        ))}
      </Column>
    </Column>
  );
}
