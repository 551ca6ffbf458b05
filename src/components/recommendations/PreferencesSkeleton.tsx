import { Column, Row, Skeleton } from '../ui';

const HASHTAG_WIDTHS = [80, 88, 96, 92, 64, 100, 112, 104];

export function HashtagsSkeleton() {
  return (
    <Row canWrap>
      {HASHTAG_WIDTHS.map(width => (
        <Skeleton key={width} height={36} width={width} radius="full" />
      ))}
    </Row>
  );
}

export function PreferencesSkeleton() {
  return (
    <>
      <Skeleton height={20} width={128} />
      <Column gap="sm">
        {[0, 1, 2].map(rowIndex => (
          <Row key={rowIndex}>
            {[0, 1, 2].map(columnIndex => (
              <Column key={columnIndex} isFlexible>
                <Skeleton height={48} radius="control" />
              </Column>
            ))}
          </Row>
        ))}
      </Column>
      <Skeleton height={20} width={160} />
      <HashtagsSkeleton />
    </>
  );
}
