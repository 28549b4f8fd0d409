import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

async function callPhoneNumber(phoneNumber) {
  const url = `tel:${phoneNumber.replaceAll(' ', '')}`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its call prompt, which is not a failure.
    if (Platform.OS !== 'ios' || !(await Linking.canOpenURL(url))) throw error;
  }
}

export const linkOpener = {
  openWebPage: (url) => openBrowserAsync(url),
  callPhoneNumber,
  openAppSettings: () => Linking.openSettings(),
};
