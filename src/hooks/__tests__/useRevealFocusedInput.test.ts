import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useRevealFocusedInput } from '../useRevealFocusedInput';

function createMeasurableView(top, height) {
  return { measureInWindow: callback => callback(0, top, 390, height) };
}

/** The scroll view ends at y = 400, and the focused input at y = 500. */
function renderScrollView() {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(createMeasurableView(450, 50));
  const scrollTo = jest.fn();
  const scrollRef = {
    current: {
      scrollTo,
      getNativeScrollRef: () => createMeasurableView(0, 400),
    },
  };
  const { result } = renderHook(() => useRevealFocusedInput(scrollRef));
  return { scrollTo, props: result.current };
}

it('scrolls its own input above the keyboard', () => {
  const { scrollTo, props } = renderScrollView();
  props.onFocus({ stopPropagation: jest.fn() });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  expect(scrollTo).toHaveBeenCalledWith({ y: 148 });
});

it('stays still for an input of another screen or of a sheet', () => {
  const { scrollTo } = renderScrollView();
  DeviceEventEmitter.emit('keyboardDidShow', {});
  expect(scrollTo).not.toHaveBeenCalled();
});
