import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useFormat';
import type { PricePoint } from '../../services/api/generated';
import { formatAxisMileage, formatAxisPrice } from '../../utils/formatNumbers';
import { Column, Row, Text } from '../ui';
import { createScrubGesture, DRAG_THRESHOLD } from './createScrubGesture';
import { getRangeTicks } from './scale';
import { useMeasuredLength } from './useMeasuredLength';

const PLOT_HEIGHT = 176;
/** Keeps the marker and the outer axis labels inside the drawing. */
const PLOT_INSET = 8;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_INSET;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const BAND_OPACITIES = { market: 0.16, estimate: 0.42 };

type PriceField = Exclude<keyof PricePoint, 'mileageKm'>;

interface PriceBandChartProps {
  label: string;
  /** What a screen reader says for the selected point. */
  valueText: string;
  /** In equal steps of mileage, from 0 km. */
  points: PricePoint[];
  selectedIndex: number;
  /** `index` may lie outside `points`. */
  onSelect(index: number): void;
}

function AxisLabel({ children }: { children: string }) {
  return (
    <Text variant="micro" color="textTertiary" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

/** The market band, the estimate's range and the typical price over mileage. It works as a slider. */
export function PriceBandChart({
  label,
  valueText,
  points,
  selectedIndex,
  onSelect,
}: PriceBandChartProps) {
  const language = useLanguage();
  const [chartWidth, measureChart] = useMeasuredLength('width');
  const lastIndex = points.length - 1;
  const stepWidth = (chartWidth - 2 * PLOT_INSET) / lastIndex;
  const ticks = getRangeTicks(
    Math.min(...points.map(point => point.lowKrw)),
    Math.max(...points.map(point => point.highKrw)),
  );
  const topKrw = Math.max(...ticks);
  const spanKrw = topKrw - Math.min(...ticks);
  const getX = (index: number) => PLOT_INSET + index * stepWidth;
  const getY = (priceKrw: number) =>
    PLOT_INSET + ((topKrw - priceKrw) / spanKrw) * PLOT_HEIGHT;
  const getVertices = (field: PriceField) =>
    points.map((point, index) => `${getX(index)},${getY(point[field])}`);
  const drawLine = (field: PriceField) => `M${getVertices(field).join('L')}`;
  const drawBand = (lowField: PriceField, highField: PriceField) =>
    `${drawLine(highField)}L${getVertices(lowField).reverse().join('L')}Z`;

  const selectPosition = ({ x }: { x: number }) =>
    onSelect(Math.round((x - PLOT_INSET) / stepWidth));
  const gesture = Gesture.Race(
    createScrubGesture(selectPosition),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(selectPosition),
  );

  const selectedPoint = points[selectedIndex];
  const cursorX = getX(selectedIndex);
  const maximumKm = points[lastIndex]?.mileageKm ?? 0;
  return (
    <Row align="flex-start" gap="none">
      <Column
        aria-hidden
        gap="none"
        align="flex-end"
        justify="space-between"
        style={styles.plot}
      >
        {ticks.map(tick => (
          <AxisLabel key={tick}>{formatAxisPrice(tick, language)}</AxisLabel>
        ))}
      </Column>
      <Column isFlexible gap="xs">
        <GestureDetector gesture={gesture}>
          <View
            accessible
            collapsable={false}
            // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={selectedIndex}
            aria-valuetext={valueText}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              onSelect(selectedIndex + (actionName === 'increment' ? 1 : -1))
            }
            onLayout={measureChart}
            style={styles.plot}
          >
            {chartWidth > 0 && selectedPoint && (
              <Svg
                width={chartWidth}
                height={CHART_HEIGHT}
                style={styles.drawing}
              >
                <Path
                  d={ticks
                    .map(tick => `M${getX(0)},${getY(tick)}H${getX(lastIndex)}`)
                    .join('')}
                  stroke={colors.border}
                />
                <Path
                  d={drawBand('lowKrw', 'highKrw')}
                  fill={colors.accent}
                  fillOpacity={BAND_OPACITIES.market}
                />
                <Path
                  d={drawLine('lowKrw') + drawLine('highKrw')}
                  fill="none"
                  stroke={colors.accent}
                  strokeOpacity={0.7}
                  strokeDasharray="3 4"
                />
                <Path
                  d={drawBand('estimateLowKrw', 'estimateHighKrw')}
                  fill={colors.accent}
                  fillOpacity={BAND_OPACITIES.estimate}
                />
                <Path
                  d={drawLine('typicalKrw')}
                  fill="none"
                  stroke={colors.text}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                <Line
                  x1={cursorX}
                  x2={cursorX}
                  y1={PLOT_INSET}
                  y2={CHART_HEIGHT}
                  stroke={colors.textTertiary}
                />
                {(['lowKrw', 'highKrw', 'typicalKrw'] as const).map(field => (
                  <Circle
                    key={field}
                    cx={cursorX}
                    cy={getY(selectedPoint[field])}
                    r={field === 'typicalKrw' ? 7 : 4}
                    fill={field === 'typicalKrw' ? colors.text : colors.accent}
                    stroke={colors.surface}
                    strokeWidth={2}
                  />
                ))}
              </Svg>
            )}
          </View>
        </GestureDetector>
        <Row aria-hidden gap="none" style={styles.mileageAxis}>
          {(['flex-start', 'center', 'flex-end'] as const).map(
            (align, index) => (
              <Column key={align} isFlexible align={align}>
                <AxisLabel>
                  {formatAxisMileage((maximumKm * index) / 2, language)}
                </AxisLabel>
              </Column>
            ),
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  mileageAxis: { paddingHorizontal: spacing.xs },
});
