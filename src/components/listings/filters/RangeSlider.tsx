import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radii, shadows, sizes } from '../../../constants/theme';

const THUMB_RADIUS = sizes.touchTarget / 2;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Thumb = 0 | 1;

interface RangeSliderProps {
  lastIndex: number;
  /** The lower and the upper index, from 0 to `lastIndex`. */
  value: [number, number];
  thumbLabels: [string, string];
  valueText: string;
  onChange(value: [number, number]): void;
}

/** Two thumbs that may cross. A press on the track moves the nearer one. */
export function RangeSlider({
  lastIndex,
  value,
  thumbLabels,
  valueText,
  onChange,
}: RangeSliderProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const dragStart = useRef({ pageX: 0, value });
  const stepWidth = trackWidth / lastIndex;

  function moveThumb(thumb: Thumb, position: number, startValue = value) {
    const index = Math.min(Math.max(Math.round(position), 0), lastIndex);
    const otherIndex = startValue[thumb === 0 ? 1 : 0];
    onChange([Math.min(index, otherIndex), Math.max(index, otherIndex)]);
  }

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    dragStart.current = { pageX: nativeEvent.pageX, value };
    // Keeps Android's scroll view from taking over the gesture.
    return true;
  }

  function dragThumb(thumb: Thumb, { nativeEvent }: GestureResponderEvent) {
    const { pageX, value: startValue } = dragStart.current;
    const stepCount = (nativeEvent.pageX - pageX) / stepWidth;
    moveThumb(thumb, startValue[thumb] + stepCount, startValue);
  }

  function moveNearerThumb({ nativeEvent }: GestureResponderEvent) {
    const position = (nativeEvent.locationX - THUMB_RADIUS) / stepWidth;
    moveThumb(position < (value[0] + value[1]) / 2 ? 0 : 1, position);
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={moveNearerThumb}
      style={styles.slider}
    >
      <View
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        <View
          style={[
            styles.selection,
            {
              marginLeft: value[0] * stepWidth,
              width: (value[1] - value[0]) * stepWidth,
            },
          ]}
        />
      </View>
      {([0, 1] as const).map(thumb => (
        <View
          key={thumb}
          accessible
          // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={thumbLabels[thumb]}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={value[thumb]}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            moveThumb(
              thumb,
              value[thumb] + (actionName === 'increment' ? 1 : -1),
            )
          }
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startDrag}
          onResponderMove={event => dragThumb(thumb, event)}
          style={[styles.thumb, { left: value[thumb] * stepWidth }]}
        >
          <View style={styles.knob} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -9,
  },
  track: {
    marginHorizontal: THUMB_RADIUS,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
    pointerEvents: 'none',
  },
  selection: { height: 4, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 26,
    height: 26,
    borderRadius: radii.full,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
});
