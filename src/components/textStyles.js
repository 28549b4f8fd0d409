import { Platform, StyleSheet } from 'react-native';
import { SCRIPT_FONTS } from '../constants/fonts';
import { COLORS, TEXT_VARIANTS, TONES } from '../constants/theme';

const TEXT_COLORS = { primary: COLORS.text, secondary: COLORS.secondaryText, inverse: COLORS.inverseText };
/** iOS mirrors an explicit 'left' with the layout, but not its default. Android mirrors its default too. */
const START_ALIGNMENT = Platform.select({ ios: { textAlign: 'left' } });

const cachedStyles = new Map();

function getColor(color) {
  return TEXT_COLORS[color] ?? TONES[color].color;
}

function createParagraphStyle(
  { variant = 'body', weight, color = 'primary', isCentered },
  { script, direction },
) {
  const { faces, lineHeightFactor } = SCRIPT_FONTS[script];
  const { fontSize, lineHeight, weight: variantWeight } = TEXT_VARIANTS[variant];
  return {
    ...faces[weight ?? variantWeight],
    fontSize,
    lineHeight: Math.round(lineHeight * lineHeightFactor),
    color: getColor(color),
    writingDirection: direction,
    ...(isCentered ? { textAlign: 'center' } : START_ALIGNMENT),
  };
}

function createSpanStyle({ weight, color }, { script }) {
  return { ...SCRIPT_FONTS[script].faces[weight], ...(color && { color: getColor(color) }) };
}

/** Returns the style for `AppText`'s options in `locale`. Equal options share one style object. */
export function getTextStyle(options, locale) {
  const { variant, weight, color, isCentered, isNested } = options;
  const cacheKey = [locale.script, variant, weight, color, isCentered, isNested].join();
  if (!cachedStyles.has(cacheKey)) {
    const createStyle = isNested ? createSpanStyle : createParagraphStyle;
    cachedStyles.set(cacheKey, StyleSheet.create({ text: createStyle(options, locale) }).text);
  }
  return cachedStyles.get(cacheKey);
}
