import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, radii, spacing } from '../../constants/theme';
import { formatInteger } from '../../utils/formatNumbers';
import { Column, Row, Text, Touchable } from '../ui';
import { createScrubGesture } from './createScrubGesture';
import { useAnimatedNumber } from './motion';
import { getAxisTicks, getBarLength } from './scale';
import { useMeasuredLength } from './useMeasuredLength';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const PLOT_HEIGHT = 168;
const TOP_PADDING = 8;
const BASELINE_Y = TOP_PADDING + PLOT_HEIGHT;
const INTERVAL_COUNT = 3;
const CORNER_RADIUS = 4;
const SERIES_GAP = 2;
const LABEL_FONT_SCALE = 1.3;

export function getSeriesColor(seriesIndex: number): string {
  return seriesIndex === 0 ? colors.accent : colors.text;
}

export interface ChartColumn {
  label: string;
  /** A second line under `label`, such as the year. */
  groupLabel?: string;
  /** What a screen reader says for the column. */
  description: string;
  /** One value for each series. */
  values: number[];
  /** Drawn with a dashed outline. */
  isPartial: boolean;
}

interface VerticalBarProps {
  x: number;
  width: number;
  fraction: number;
  color: string;
  isSelected: boolean;
  isPartial: boolean;
}

function VerticalBar({
  fraction,
  color,
  isSelected,
  isPartial,
  ...geometry
}: VerticalBarProps) {
  const animatedFraction = useAnimatedNumber(fraction, 0);
  // The bottom corners lie outside the viewport, so the bar is square at its baseline.
  const animatedProps = useAnimatedProps(() => {
    const length = getBarLength(animatedFraction.value, PLOT_HEIGHT);
    return { y: BASELINE_Y - length, height: length + CORNER_RADIUS };
  }, [animatedFraction]);
  const opacity = isSelected ? 1 : 0.62;
  return (
    <AnimatedRect
      {...geometry}
      animatedProps={animatedProps}
      rx={CORNER_RADIUS}
      fill={color}
      fillOpacity={isPartial ? opacity * 0.5 : opacity}
      stroke={color}
      strokeOpacity={isPartial && fraction > 0 ? 1 : 0}
      strokeWidth={1.5}
      strokeDasharray="3 2"
    />
  );
}

interface ColumnChartProps {
  label: string;
  columns: ChartColumn[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Vertical bars from a zero baseline, with up to two series. A tap or a drag across the plot selects a column. */
export function ColumnChart({
  label,
  columns,
  selectedIndex,
  onSelect,
}: ColumnChartProps) {
  const [plotWidth, measurePlot] = useMeasuredLength('width');
  const columnWidth = plotWidth / columns.length;
  const ticks = getAxisTicks(
    Math.max(...columns.flatMap(column => column.values)),
    INTERVAL_COUNT,
  );
  const cursorPosition = useAnimatedNumber(selectedIndex);
  const cursorStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: cursorPosition.value * columnWidth }] }),
    [cursorPosition, columnWidth],
  );

  const scrubGesture = createScrubGesture(({ x }) => {
    const index = Math.floor(x / columnWidth);
    onSelect(Math.min(Math.max(index, 0), columns.length - 1));
  });

  function renderBars({ values, isPartial }: ChartColumn, index: number) {
    const groupWidth = columnWidth * (values.length > 1 ? 0.8 : 0.62);
    const seriesWidth = (groupWidth + SERIES_GAP) / values.length;
    const groupX = (index + 0.5) * columnWidth - groupWidth / 2;
    return values.map((value, seriesIndex) => (
      <VerticalBar
        key={`${index}-${seriesIndex}`}
        x={groupX + seriesIndex * seriesWidth}
        width={seriesWidth - SERIES_GAP}
        fraction={value / Math.max(...ticks)}
        color={getSeriesColor(seriesIndex)}
        isSelected={index === selectedIndex}
        isPartial={isPartial}
      />
    ));
  }

  return (
    <Row align="flex-start" gap="xs">
      <Column
        aria-hidden
        gap="none"
        align="flex-end"
        justify="space-between"
        style={styles.valueAxis}
      >
        {ticks.map(tick => (
          <Text
            key={tick}
            variant="micro"
            color="textTertiary"
            hasFigures
            maxFontSizeMultiplier={LABEL_FONT_SCALE}
          >
            {formatInteger(tick)}
          </Text>
        ))}
      </Column>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          testID="drag-surface"
          collapsable={false}
          onLayout={measurePlot}
          style={styles.plot}
        >
          <Animated.View
            style={[styles.cursor, { width: columnWidth }, cursorStyle]}
          />
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={plotWidth} height={BASELINE_Y}>
              {ticks.map((tick, index) => {
                const y = TOP_PADDING + (index * PLOT_HEIGHT) / INTERVAL_COUNT;
                return (
                  <Line
                    key={index}
                    x2={plotWidth}
                    y1={y}
                    y2={y}
                    stroke={tick === 0 ? colors.textTertiary : colors.border}
                  />
                );
              })}
              {plotWidth > 0 && columns.flatMap(renderBars)}
            </Svg>
          </View>
          <Row role="radiogroup" aria-label={label} gap="none" align="stretch">
            {columns.map((column, index) => (
              <Touchable
                key={index}
                role="radio"
                aria-label={column.description}
                aria-checked={index === selectedIndex}
                onPress={() => onSelect(index)}
                style={styles.column}
              >
                <Text
                  variant="micro"
                  color={index === selectedIndex ? 'text' : 'textTertiary'}
                  maxFontSizeMultiplier={LABEL_FONT_SCALE}
                >
                  {column.label}
                </Text>
                <Text
                  variant="micro"
                  color="textSecondary"
                  maxFontSizeMultiplier={1}
                >
                  {column.groupLabel}
                </Text>
              </Touchable>
            ))}
          </Row>
        </View>
      </GestureDetector>
    </Row>
  );
}

const styles = StyleSheet.create({
  valueAxis: { height: BASELINE_Y + TOP_PADDING },
  plot: { flex: 1 },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.small,
    backgroundColor: colors.border,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: BASELINE_Y + spacing.sm,
    paddingBottom: spacing.xs,
  },
});
