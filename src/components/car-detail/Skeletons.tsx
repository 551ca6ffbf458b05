import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Card, Column, Row, Skeleton } from '../ui';
import { GALLERY_ASPECT_RATIO } from './CarGallery';

export function CarDetailSkeleton() {
  return (
    <Column gap="section">
      <Column>
        <View style={styles.bleed}>
          <View style={styles.gallery} />
        </View>
        <Row>
          {[0, 1, 2, 3].map(index => (
            <Skeleton key={index} height={46} width={60} />
          ))}
        </Row>
      </Column>
      <Column>
        <Skeleton height={22} width={124} radius="full" />
        <Skeleton height={32} width="60%" />
        <Skeleton height={16} width="70%" />
      </Column>
      <Card isLarge>
        <Skeleton height={14} width={48} />
        <Skeleton height={32} width="56%" />
        <Skeleton height={6} />
        <Skeleton height={14} width="80%" />
      </Card>
    </Column>
  );
}

export function DiagnosisSkeleton() {
  return (
    <>
      <Card isLarge>
        <Row gap="page">
          <Skeleton height={116} width={116} radius="full" />
          <Column isFlexible gap="page">
            <Skeleton height={16} />
            <Skeleton height={16} />
            <Skeleton height={16} />
          </Column>
        </Row>
        <Skeleton height={16} width="50%" />
      </Card>
      <Row>
        {[56, 88, 108].map(width => (
          <Skeleton key={width} height={36} width={width} radius="full" />
        ))}
      </Row>
      <Column gap="section" style={styles.checklist}>
        {[148, 104, 168, 124, 156, 96, 136].map(width => (
          <Row key={width} justify="space-between">
            <Skeleton height={18} width={width} />
            <Skeleton height={18} width={48} />
          </Row>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  gallery: {
    aspectRatio: GALLERY_ASPECT_RATIO,
    width: '100%',
    backgroundColor: colors.skeleton,
  },
  bleed: { marginHorizontal: -spacing.page, marginTop: -spacing.md },
  checklist: { paddingTop: spacing.sm },
});
