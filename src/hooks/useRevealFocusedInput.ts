import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

// Leaves room for the field's border and its error message.
const CLEARANCE = 48;

function revealInput(scrollView: ScrollView, scrollOffset: number): void {
  scrollView
    .getNativeScrollRef()
    ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_inputX, inputTop, _inputWidth, inputHeight) => {
          const hiddenHeight =
            inputTop + inputHeight + CLEARANCE - (viewportTop + viewportHeight);
          if (hiddenHeight > 0) {
            scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
          }
        },
      );
    });
}

/**
 * Scrolls the focused field into view once the keyboard has shrunk the scroll view, which iOS does not do itself.
 * Returns props for the scroll view.
 */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps {
  const scrollOffset = useRef(0);
  // Every mounted screen receives the keyboard's events, including those beneath the visible one.
  const containsFocus = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (containsFocus.current && scrollRef.current) {
        revealInput(scrollRef.current, scrollOffset.current);
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 100,
    onScroll(event) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onFocus(event) {
      // The event would otherwise bubble from a sheet to the screen that renders it.
      event.stopPropagation();
      containsFocus.current = true;
    },
    onBlur() {
      containsFocus.current = false;
    },
  };
}
