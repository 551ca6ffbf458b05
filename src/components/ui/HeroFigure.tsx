import { useWindowDimensions } from 'react-native';
import { spacing, textVariants } from '../../constants/theme';
import { Text, type TextProps } from './Text';

const CARD_INSET = 2 * (spacing.page + spacing.lg);
const { display } = textVariants;

/** An upper estimate of the width of `text`, in multiples of the font size. */
function estimateWidthEm(text: string): number {
  const wideCount = text.match(/[가-힣₩M]/g)?.length ?? 0;
  const narrowCount = text.match(/[ ,.]/g)?.length ?? 0;
  return text.length * 0.6 + wideCount * 0.35 - narrowCount * 0.28;
}

/** A screen's main amount, as large as fits on one line of a card. It ignores the system text size. */
export function HeroFigure({
  children,
  ...props
}: TextProps & { children: string }) {
  const { width } = useWindowDimensions();
  const scale = Math.min(
    1,
    (width - CARD_INSET) / estimateWidthEm(children) / display.fontSize,
  );
  return (
    <Text
      {...props}
      testID="fixed-size-text"
      variant="display"
      hasFigures
      allowFontScaling={false}
      style={{
        fontSize: display.fontSize * scale,
        lineHeight: display.lineHeight * scale,
        letterSpacing: display.letterSpacing * scale,
      }}
    >
      {children}
    </Text>
  );
}
