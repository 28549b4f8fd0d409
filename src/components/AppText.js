import { Children, createContext, useContext } from 'react';
import { Platform, Text } from 'react-native';
import { SCRIPT_FONTS } from '../constants/fonts';
import { COLORS, TEXT_VARIANTS, TONES } from '../constants/theme';
import { isolateDigitGroups, isolateLeftToRight, RIGHT_TO_LEFT_PARAGRAPH_START } from '../i18n/bidi';
import { useLocale } from '../i18n/LocaleProvider';

const TEXT_COLORS = { primary: COLORS.text, secondary: COLORS.secondaryText, inverse: COLORS.inverseText };
const GERMAN_PROPS = { accessibilityLanguage: 'de', lang: 'de' };
/** iOS mirrors an explicit 'left' with the layout, but not its default. Android mirrors its default too. */
const START_ALIGNMENT = Platform.select({ ios: { textAlign: 'left' } });

const IsNestedContext = createContext(false);

function getColor(color) {
  return TEXT_COLORS[color] ?? TONES[color].color;
}

function getParagraphStyle({ variant = 'body', weight, color = 'primary' }, { script, direction }) {
  const { faces, lineHeightFactor } = SCRIPT_FONTS[script];
  const { fontSize, lineHeight, weight: variantWeight } = TEXT_VARIANTS[variant];
  return {
    ...faces[weight ?? variantWeight],
    fontSize,
    lineHeight: Math.round(lineHeight * lineHeightFactor),
    color: getColor(color),
    writingDirection: direction,
    ...START_ALIGNMENT,
  };
}

function getSpanStyle({ weight, color }, { script }) {
  return [weight && SCRIPT_FONTS[script].faces[weight], color && { color: getColor(color) }];
}

function isolateChildren(children, isGerman) {
  const isolateText = isGerman ? isolateLeftToRight : isolateDigitGroups;
  return Children.map(children, (child) => (typeof child === 'string' ? isolateText(child) : child));
}

/**
 * All text of the app. `variant` names a text style, `color` is 'primary', 'secondary', 'inverse' or a tone.
 * Nested in another AppText it inherits what it does not set. `isGerman` marks German for screen readers and
 * keeps it left to right in Arabic.
 */
export function AppText({ variant, weight, color, isCentered, isGerman, style, children, ...textProps }) {
  const locale = useLocale();
  const isNested = useContext(IsNestedContext);
  const getStyle = isNested ? getSpanStyle : getParagraphStyle;

  return (
    <Text
      style={[getStyle({ variant, weight, color }, locale), isCentered && { textAlign: 'center' }, style]}
      {...(isGerman && GERMAN_PROPS)}
      {...textProps}
    >
      <IsNestedContext value>
        {locale.isRightToLeft && !isNested && RIGHT_TO_LEFT_PARAGRAPH_START}
        {locale.isRightToLeft ? isolateChildren(children, isGerman) : children}
      </IsNestedContext>
    </Text>
  );
}
