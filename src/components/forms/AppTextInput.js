import { TextInput } from 'react-native';
import { SCRIPT_FONTS } from '../../constants/fonts';
import { COLORS, TEXT_VARIANTS } from '../../constants/theme';
import { useLocale } from '../../i18n/LocaleProvider';

/** A `TextInput` in the app's font and direction. Unlike text, an input's `textAlign` is not mirrored. */
export function AppTextInput({ style, ...inputProps }) {
  const { script, direction, isRightToLeft } = useLocale();
  const textStyle = {
    ...SCRIPT_FONTS[script].faces.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: COLORS.text,
    textAlign: isRightToLeft ? 'right' : 'left',
    writingDirection: direction,
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
  return <TextInput placeholderTextColor={COLORS.secondaryText} style={[textStyle, style]} {...inputProps} />;
}
