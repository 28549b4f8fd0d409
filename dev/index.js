import { registerRootComponent } from 'expo';
import { makeInactiveScreensInert } from './inertScreens';
import { PhoneFrame, shouldShowPhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';

makeInactiveScreensInert();
registerRootComponent(shouldShowPhoneFrame() ? PhoneFrame : PreviewApp);
