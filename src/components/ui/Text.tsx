import { Children, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  fontFamilies,
  MAXIMUM_FONT_SCALE,
  textVariants,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../constants/theme';
import { useLanguage } from '../../hooks/useFormat';

const HANGUL_PATTERN = /[ㄱ-ㅣ가-힣]/;
// Commas and points stay in the text face: at a digit's width they split a number in two.
const FIGURE_PATTERN = /(\d(?:[\d:]*\d)?)/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Sets the digits in the figures face. Units and words stay in the text face. */
  hasFigures?: boolean;
  isCentered?: boolean;
}

/** Returns Pretendard for the Korean interface and for any text with Hangul, which Manrope lacks. */
export function useFontFamily(weight: FontWeight, text: string): string {
  const isHangul = useLanguage() === 'ko' || HANGUL_PATTERN.test(text);
  return fontFamilies[isHangul ? 'hangul' : 'latin'][weight];
}

function renderFigures(children: ReactNode, weight: FontWeight): ReactNode {
  const figureStyle = { fontFamily: fontFamilies.figures[weight] };
  return Children.map(children, child =>
    typeof child === 'string' || typeof child === 'number'
      ? String(child)
          .split(FIGURE_PATTERN)
          .map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <NativeText key={index} style={figureStyle}>
                {part}
              </NativeText>
            ),
          )
      : child,
  );
}

export function Text({
  variant = 'body',
  color,
  hasFigures,
  isCentered,
  style,
  children,
  ...props
}: TextProps) {
  const { weight, ...metrics } = textVariants[variant];
  const plainText = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const fontFamily = useFontFamily(weight, plainText);
  const isOverline = variant === 'overline';
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.text,
        metrics,
        {
          fontFamily,
          color: colors[color ?? (isOverline ? 'accent' : 'text')],
        },
        isOverline &&
          (HANGUL_PATTERN.test(plainText)
            ? styles.hangulOverline
            : styles.latinOverline),
        isCentered && styles.centered,
        style,
      ]}
    >
      {hasFigures ? renderFigures(children, weight) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  latinOverline: { textTransform: 'uppercase' },
  hangulOverline: { fontSize: 12, letterSpacing: 0.2 },
  centered: { textAlign: 'center' },
});
