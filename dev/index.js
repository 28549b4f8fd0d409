import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { PhoneFrame, shouldShowPhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';

// Detaches inactive screens as on a phone, where this is the default.
enableScreens();

registerRootComponent(shouldShowPhoneFrame() ? PhoneFrame : PreviewApp);
