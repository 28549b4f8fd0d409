/** Key of this phone's preferences in `settingsStorage`. */
export const PREFERENCES_KEY = 'preferences';

/** Key of the partner pairing key in `secureStorage`. */
export const PAIRING_KEY_NAME = 'pairingKey';
