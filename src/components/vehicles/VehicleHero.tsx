import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card, Column, Row, Text } from '../ui';
import { ModelArtwork, type ModelAppearance } from './ModelArtwork';
import { PlateBadge } from './PlateBadge';

interface VehicleHeroProps {
  car: ModelAppearance & { plate: string | null };
  name: string;
  detail: string;
  badge?: ReactNode;
}

/** A large card with a car's artwork above its name. */
export function VehicleHero({ car, name, detail, badge }: VehicleHeroProps) {
  return (
    <Card isLarge isFlush>
      <ModelArtwork car={car} hasBackdrop />
      <Column gap="sm" style={styles.caption}>
        <Row justify="space-between" canWrap>
          <Text role="heading" variant="subtitle" style={styles.text}>
            {name}
          </Text>
          {!!car.plate && <PlateBadge plate={car.plate} />}
        </Row>
        <Row justify="space-between" canWrap>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {detail}
          </Text>
          {badge}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { padding: spacing.lg },
  text: { flexShrink: 1 },
});
