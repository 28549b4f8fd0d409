import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useIsMotionReduced } from '../../src/components/useIsMotionReduced';
import { advanceTime } from '../support/launchApp';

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
