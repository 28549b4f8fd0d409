import { Children, createContext, useContext } from 'react';
import { Text } from 'react-native';
import {
  isLatinText,
  isolateDigitGroups,
  isolateLeftToRight,
  RIGHT_TO_LEFT_PARAGRAPH_START,
} from '../i18n/bidi';
import { useLocale } from '../i18n/LocaleProvider';
import { getTextStyle } from './textStyles';

const GERMAN_PROPS = { accessibilityLanguage: 'de', lang: 'de' };

const IsNestedContext = createContext(false);

function isolateChildren(children, isGerman) {
  const isLeftToRight = isGerman || (typeof children === 'string' && isLatinText(children));
  const isolateText = isLeftToRight ? isolateLeftToRight : isolateDigitGroups;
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
  const content = locale.isRightToLeft ? isolateChildren(children, isGerman) : children;

  return (
    <Text
      style={[getTextStyle({ variant, weight, color, isCentered, isNested }, locale), style]}
      {...(isGerman && GERMAN_PROPS)}
      {...textProps}
    >
      {locale.isRightToLeft && !isNested && RIGHT_TO_LEFT_PARAGRAPH_START}
      {typeof children === 'object' ? <IsNestedContext value>{content}</IsNestedContext> : content}
    </Text>
  );
}
