import { colors } from '../../constants/theme';
import { GradientFill } from './GradientFill';

const STOPS = [
  { offset: 0, color: colors.accentDeep, opacity: 0.42 },
  { offset: 0.7, color: colors.accentDeep, opacity: 0 },
];

/** The backdrop of a screen's leading card. */
export function AccentGlow({ direction }: { direction?: 'down' | 'diagonal' }) {
  return <GradientFill stops={STOPS} direction={direction} />;
}
