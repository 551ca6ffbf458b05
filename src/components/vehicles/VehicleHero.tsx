import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <View style={styles.badge}>{badge}</View>
      <Column gap="xs" style={styles.caption}>
        <Row justify="space-between" canWrap>
          <Text role="heading" variant="subtitle" style={styles.name}>
            {name}
          </Text>
          {!!car.plate && <PlateBadge plate={car.plate} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { padding: spacing.lg },
  name: { flexShrink: 1 },
});
