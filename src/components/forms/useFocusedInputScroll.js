import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SPACING } from '../../constants/theme';

function scrollInputIntoView(scrollView, input) {
  const viewportBounds = scrollView.getNativeScrollRef().getBoundingClientRect();
  const inputBounds = input.getBoundingClientRect();
  if (inputBounds.bottom <= viewportBounds.bottom) return;

  // `measureLayout` does not call back for an input on another screen.
  input.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
    scrollView.scrollTo({ y: Math.min(top, top + height + SPACING.lg - viewportBounds.height) });
  });
}

/**
 * Returns the ref for a ScrollView that the keyboard shortens, and scrolls the focused input back into view.
 * Android does this itself; iOS leaves a multiline input covered.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && scrollRef.current) scrollInputIntoView(scrollRef.current, input);
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
