import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

// Leaves room for the field's border and its error message.
const CLEARANCE = 48;

/**
 * Scrolls the focused field into view once the keyboard has shrunk the scroll view, which iOS does not do itself.
 * Returns the scroll view's `onScroll` handler.
 */
export function useRevealFocusedInput(scrollRef: RefObject<ScrollView | null>) {
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollRef.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          TextInput.State.currentlyFocusedInput()?.measureInWindow(
            (_inputX, inputTop, _inputWidth, inputHeight) => {
              const hiddenHeight =
                inputTop +
                inputHeight +
                CLEARANCE -
                (viewportTop + viewportHeight);
              if (viewportHeight > 0 && hiddenHeight > 0) {
                scrollRef.current?.scrollTo({
                  y: scrollOffset.current + hiddenHeight,
                });
              }
            },
          );
        });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  };
}
