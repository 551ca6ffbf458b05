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

export function VehicleCaption({ car, name, detail, badge }: VehicleHeroProps) {
  return (
    <Column gap="sm">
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
  );
}

/** A large card with a car's artwork above its name. */
export function VehicleHero(props: VehicleHeroProps) {
  return (
    <Card isLarge isFlush>
      <ModelArtwork car={props.car} hasBackdrop />
      <View style={styles.caption}>
        <VehicleCaption {...props} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { padding: spacing.lg },
  text: { flexShrink: 1 },
});
