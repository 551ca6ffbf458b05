import { Gesture } from 'react-native-gesture-handler';

export const DRAG_THRESHOLD = 6;

/** Reports each position of a horizontal drag. A vertical drag is left to the page's scroll view. */
export function createScrubGesture(onMove: (position: { x: number }) => void) {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onStart(onMove)
    .onUpdate(onMove);
}
