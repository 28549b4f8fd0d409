import { Children, createContext, useContext } from 'react';
import { Text } from 'react-native';
import {
  isLatinText,
  isolateDigitGroups,
  isolateLeftToRight,
  RIGHT_TO_LEFT_PARAGRAPH_START,
} from '../i18n/bidi';
import { hasSoftHyphen, insertSoftHyphens } from '../i18n/hyphenation';
import { useLocale } from '../i18n/LocaleProvider';
import { getTextStyle } from './textStyles';

const GERMAN_PROPS = { accessibilityLanguage: 'de', lang: 'de' };
/** Android ignores soft hyphens while a paragraph's hyphenation is off, which is React Native's default. */
const HYPHENATION_PROPS = { android_hyphenationFrequency: 'normal' };

const IsNestedContext = createContext(false);

function mapStrings(children, transformText) {
  if (typeof children === 'string') return transformText(children);
  return Children.map(children, (child) => (typeof child === 'string' ? transformText(child) : child));
}

function isolateChildren(children, isGerman) {
  const isLeftToRight = isGerman || (typeof children === 'string' && isLatinText(children));
  return mapStrings(children, isLeftToRight ? isolateLeftToRight : isolateDigitGroups);
}

/**
 * All text of the app. `variant` names a text style, `color` is 'primary', 'secondary', 'inverse' or a tone.
 * Nested in another AppText it inherits what it does not set. `isGerman` marks German for screen readers and
 * keeps it left to right in Arabic.
 */
export function AppText({ variant, weight, color, isCentered, isGerman, style, children, ...textProps }) {
  const locale = useLocale();
  const isNested = useContext(IsNestedContext);
  const isHyphenated = locale.minHyphenatedLength !== null;
  const text = isHyphenated
    ? mapStrings(children, (child) => insertSoftHyphens(child, locale.minHyphenatedLength))
    : children;
  const content = locale.isRightToLeft ? isolateChildren(text, isGerman) : text;
  // A nested span adds its own soft hyphens, but only its paragraph can enable them.
  const needsHyphenation = isHyphenated && (typeof text !== 'string' || hasSoftHyphen(text));

  return (
    <Text
      style={[getTextStyle({ variant, weight, color, isCentered, isNested }, locale), style]}
      {...(isGerman && GERMAN_PROPS)}
      {...(needsHyphenation && HYPHENATION_PROPS)}
      {...textProps}
    >
      {locale.isRightToLeft && !isNested && RIGHT_TO_LEFT_PARAGRAPH_START}
      {typeof children === 'object' ? <IsNestedContext value>{content}</IsNestedContext> : content}
    </Text>
  );
}
