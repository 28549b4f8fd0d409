import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { Platform } from 'react-native';

export const FONT_ASSETS = { Rubik_400Regular, Rubik_500Medium, Rubik_600SemiBold };

const RUBIK_FACES = {
  regular: { fontFamily: 'Rubik_400Regular' },
  medium: { fontFamily: 'Rubik_500Medium' },
  semibold: { fontFamily: 'Rubik_600SemiBold' },
};

/** Naming the iOS family selects Chinese or Japanese glyph forms whatever the phone's own language is. */
function createSystemFaces(iosFontFamily) {
  const family = Platform.select({ ios: { fontFamily: iosFontFamily } });
  return {
    regular: { ...family, fontWeight: '400' },
    medium: { ...family, fontWeight: '600' },
    semibold: { ...family, fontWeight: '700' },
  };
}

/** Font faces by weight, and the factor on line heights, for each `script` of `LANGUAGES`. */
export const SCRIPT_FONTS = {
  latin: { faces: RUBIK_FACES, lineHeightFactor: 1 },
  arabic: { faces: RUBIK_FACES, lineHeightFactor: 1.15 },
  chinese: { faces: createSystemFaces('PingFang SC'), lineHeightFactor: 1.1 },
  japanese: { faces: createSystemFaces('Hiragino Sans'), lineHeightFactor: 1.1 },
};
