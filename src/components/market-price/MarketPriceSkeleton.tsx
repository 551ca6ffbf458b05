import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { Card, Column, FieldSkeleton, Row, Skeleton } from '../ui';
import { YEAR_FIELD_WIDTH } from './CarSelector';

export function CarSelectorSkeleton() {
  return (
    <>
      <Card isLarge>
        <Row>
          <Column isFlexible gap="sm">
            <Skeleton height={24} width="65%" />
            <Skeleton height={14} width="55%" />
          </Column>
          <Skeleton height={54} width="48%" />
        </Row>
      </Card>
      <Row>
        <Column style={styles.year}>
          <FieldSkeleton />
        </Column>
        <Column isFlexible>
          <FieldSkeleton />
        </Column>
      </Row>
    </>
  );
}

export function PriceBandSkeleton() {
  const stepButton = (
    <Skeleton
      height={sizes.touchTarget}
      width={sizes.touchTarget}
      radius="full"
    />
  );
  return (
    <Card isLarge>
      <Skeleton height={14} width="50%" />
      <Skeleton height={36} width="70%" />
      <Row gap="xxl">
        <Skeleton height={24} width="35%" />
        <Skeleton height={24} width="35%" />
      </Row>
      <Skeleton height={208} radius="control" />
      <Row justify="space-between">
        {stepButton}
        <Skeleton height={20} width={96} />
        {stepButton}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ year: { width: YEAR_FIELD_WIDTH } });
