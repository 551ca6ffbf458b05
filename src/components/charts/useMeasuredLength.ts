import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns one dimension of a view and its `onLayout` handler. A hidden view keeps its last length. */
export function useMeasuredLength(
  dimension: 'width' | 'height',
  initialLength = 0,
) {
  const [length, setLength] = useState(initialLength);
  function measureLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout[dimension] > 0) {
      setLength(layout[dimension]);
    }
  }
  return [length, measureLayout] as const;
}
