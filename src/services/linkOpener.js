import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const linkOpener = {
  openWebPage: (url) => openBrowserAsync(url),
  callPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`),
  openAppSettings: () => Linking.openSettings(),
};
