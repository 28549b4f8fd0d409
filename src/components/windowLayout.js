import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** The window width divided by the font scale, below which long words no longer fit beside a picture. */
const MIN_SCALED_WIDTH = 270;
const MIN_REGULAR_WIDTH = 356;
const MIN_REGULAR_HEIGHT = 640;

export function useFontScale() {
  // The subscription re-renders the caller when the font scale changes.
  useWindowDimensions();
  return useServices().getFontScale();
}

/** Returns whether the font scale is so large for this window that text needs the full width of its row. */
export function useHasLargeText() {
  return useWindowDimensions().width / useFontScale() < MIN_SCALED_WIDTH;
}

/** Returns the style that gives an item of a wrapping row its own line with large text, or else null. */
export function useLargeTextItemStyle() {
  return useHasLargeText() ? styles.fullWidth : null;
}

/** Returns whether a long German word may exceed a line: in a narrow window or with enlarged text. */
export function useHasShortLines() {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}

export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Returns whether two columns of text are too narrow for long words: in a narrow window or with large text. */
export function useIsSingleColumn() {
  const isNarrowWindow = useIsNarrowWindow();
  return useHasLargeText() || isNarrowWindow;
}

/** Returns whether illustrations have to shrink so that the content below them starts inside the window. */
export function useIsShortWindow() {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}

const styles = StyleSheet.create({
  fullWidth: { flexBasis: '100%' },
});
