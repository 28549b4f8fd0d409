/** From this level on, a Bluetooth scan has its own permission and no longer needs the location. */
export const ANDROID_12_API_LEVEL = 31;
