import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { layoutDirection } from '../../src/services/layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

/** Like the native module, computes `isRTL` from the stored flags and the phone's language on a reload only. */
function installFakeI18nManager({ isPhoneRightToLeft }) {
  const flags = { isAllowed: true, isForced: false };
  I18nManager.isRTL = isPhoneRightToLeft;
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => (flags.isAllowed = value));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => (flags.isForced = value));
  reloadAppAsync.mockImplementation(async () => {
    I18nManager.isRTL = flags.isForced || (flags.isAllowed && isPhoneRightToLeft);
  });
}

test('a left-to-right phone reloads right to left', async () => {
  installFakeI18nManager({ isPhoneRightToLeft: false });

  await layoutDirection.reloadWithDirection(true);

  expect(layoutDirection.isRightToLeft()).toBe(true);
});

test('a right-to-left phone reloads left to right', async () => {
  installFakeI18nManager({ isPhoneRightToLeft: true });

  await layoutDirection.reloadWithDirection(false);

  expect(layoutDirection.isRightToLeft()).toBe(false);
});

test('a forced direction can be undone', async () => {
  installFakeI18nManager({ isPhoneRightToLeft: false });
  await layoutDirection.reloadWithDirection(true);

  await layoutDirection.reloadWithDirection(false);

  expect(layoutDirection.isRightToLeft()).toBe(false);
});
