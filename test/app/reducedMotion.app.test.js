import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useIsMotionReduced } from '../../src/components/useIsMotionReduced';
import { advanceTime, launchApp } from '../support/launchApp';
import { openTab, press } from '../support/userActions';

function hasLayout(element) {
  if (!element) return true;
  return StyleSheet.flatten(element.props.style)?.display !== 'none' && hasLayout(element.parent);
}

test("motion is reduced if the phone's setting is on", async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  const { result } = renderHook(useIsMotionReduced);
  await advanceTime(0);

  expect(result.current).toBe(true);
});

test('motion is reduced once the setting is turned on while the app runs', async () => {
  const { result } = renderHook(useIsMotionReduced);
  await advanceTime(0);
  const [, notifyChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  act(() => notifyChange(true));

  expect(result.current).toBe(true);
});

test('with reduced motion, a list keeps its layout under another screen', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await launchApp({ scenario: 'typical' });
  await openTab('Calendar');

  await press('Add appointment');

  expect(hasLayout(screen.getByText('Coming up', { includeHiddenElements: true }))).toBe(true);
});
