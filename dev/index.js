import { registerRootComponent } from 'expo';
import { PhoneFrame, shouldShowPhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';

registerRootComponent(shouldShowPhoneFrame() ? PhoneFrame : PreviewApp);
