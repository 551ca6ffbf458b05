import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from './motion';
import { useMeasuredLength } from './useMeasuredLength';

const ESTIMATED_ROW_HEIGHT = 58;

interface RankedRowProps {
  index: number;
  rowHeight: number;
  onLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

function RankedRow({ index, rowHeight, onLayout, children }: RankedRowProps) {
  const position = useAnimatedNumber(index, index + 0.5);
  const opacity = useAnimatedNumber(1, 0);
  const animatedStyle = useAnimatedStyle(
    () => ({
      opacity: opacity.value,
      transform: [{ translateY: position.value * rowHeight }],
    }),
    [opacity, position, rowHeight],
  );
  return (
    <Animated.View onLayout={onLayout} style={[styles.row, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface RankedListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  /** Every row must have the same height, which is measured so that it follows the text size. */
  renderItem(item: Item): ReactNode;
}

/** A list whose rows move to their new position when `items` is reordered. */
export function RankedList<Item>({
  items,
  getKey,
  renderItem,
}: RankedListProps<Item>) {
  const [rowHeight, measureRow] = useMeasuredLength(
    'height',
    ESTIMATED_ROW_HEIGHT,
  );
  return (
    <View style={{ height: items.length * rowHeight }}>
      {items.map((item, index) => (
        <RankedRow
          key={getKey(item)}
          index={index}
          rowHeight={rowHeight}
          onLayout={measureRow}
        >
          {renderItem(item)}
        </RankedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
});
