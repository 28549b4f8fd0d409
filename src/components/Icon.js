import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../assets/icons/glyphMap.json';
import { COLORS, SIZES } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';

/** Only the Material Community Icons in use; the whole family adds 1.5 MB. `npm run icons` rebuilds the subset. */
const IconGlyph = createIconSet(glyphMap, 'adebar-icons', require('../../assets/icons/icons.ttf'));

export const ICON_FONT_ASSETS = IconGlyph.font;

const DIRECTIONAL_ICONS = ['arrow-left', 'chevron-left', 'chevron-right', 'open-in-new', 'undo'];
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Material Community icon. Icons that point along the text are mirrored in Arabic. */
export function Icon({ name, size = SIZES.icon, color = COLORS.text }) {
  const { isRightToLeft } = useLocale();
  const style = isRightToLeft && DIRECTIONAL_ICONS.includes(name) ? MIRRORED_STYLE : undefined;
  return <IconGlyph name={name} size={size} color={color} style={style} aria-hidden />;
}
