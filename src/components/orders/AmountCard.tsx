import type { ReactNode } from 'react';
import { colors } from '../../constants/theme';
import { Card, Column, GradientFill, HeroFigure, Text } from '../ui';

const GRADIENT_STOPS = [
  { offset: 0, color: colors.accentDeep, opacity: 0.5 },
  { offset: 0.8, color: colors.accentDeep, opacity: 0.04 },
];

/** The amount that a screen is about, as its largest figure, above its details. */
export function AmountCard({
  label,
  amount,
  children,
}: {
  label: string;
  amount: string;
  children?: ReactNode;
}) {
  return (
    <Card isLarge>
      <GradientFill direction="diagonal" stops={GRADIENT_STOPS} />
      <Column accessible gap="xs">
        <Text variant="label">{label}</Text>
        <HeroFigure>{amount}</HeroFigure>
      </Column>
      {children}
    </Card>
  );
}
