import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { linkOpener } from '../../src/services/linkOpener';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a web page opens in the in-app browser', async () => {
  await linkOpener.openWebPage('https://example.org/');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/');
});

test('a web page rejects if the phone has no browser', async () => {
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));

  await expect(linkOpener.openWebPage('https://example.org/')).rejects.toThrow('No matching browser');
});

test('a phone number is dialled without its spaces', async () => {
  await linkOpener.callPhoneNumber('0800 40 40 020');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:08004040020');
});

test('a call rejects on a device that cannot dial', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(linkOpener.callPhoneNumber('112')).rejects.toThrow('Unable to open URL');
});

test('on a device that can dial, a rejection is a cancelled prompt on iOS and a failure on Android', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  const [{ status }] = await Promise.allSettled([linkOpener.callPhoneNumber('112')]);

  expect(status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});

test("openAppSettings opens the app's page in the system settings", async () => {
  await linkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
