import { colors } from '../../constants/theme';
import { GradientFill } from '../ui';

const STOPS = [
  { offset: 0, color: colors.accentDeep, opacity: 0.42 },
  { offset: 0.7, color: colors.accentDeep, opacity: 0 },
];

/** The backdrop of a card that features a car. */
export function AccentGlow() {
  return <GradientFill stops={STOPS} />;
}
