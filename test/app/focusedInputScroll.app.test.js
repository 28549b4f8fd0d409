import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from '../../src/components/forms/useFocusedInputScroll';

const VIEWPORT_BOUNDS = { bottom: 400, height: 300 };

/** Opens the keyboard on an input at `top` of an unscrolled form. Returns the ScrollView's `scrollTo`. */
function openKeyboard({ top, height }) {
  const scrollTo = jest.fn();
  const contentStart = VIEWPORT_BOUNDS.bottom - VIEWPORT_BOUNDS.height;
  renderHook(useFocusedInputScroll).result.current.current = {
    getNativeScrollRef: () => ({ getBoundingClientRect: () => VIEWPORT_BOUNDS }),
    getInnerViewRef: () => ({}),
    scrollTo,
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    getBoundingClientRect: () => ({ bottom: contentStart + top + height }),
    measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 358, height),
  });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 480, height: 364 } });
  return scrollTo;
}

test('a covered input scrolls to just above the bottom edge', () => {
  expect(openKeyboard({ top: 500, height: 96 })).toHaveBeenCalledWith({ y: 312 });
});

test('an input taller than the viewport scrolls to its top', () => {
  expect(openKeyboard({ top: 500, height: 600 })).toHaveBeenCalledWith({ y: 500 });
});

test('a visible input does not scroll', () => {
  expect(openKeyboard({ top: 100, height: 48 })).not.toHaveBeenCalled();
});
