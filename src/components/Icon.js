import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS, SIZES } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

const DIRECTIONAL_ICONS = ['arrow-left', 'chevron-left', 'chevron-right', 'open-in-new', 'undo'];
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Material Community icon. Icons that point along the text are mirrored in Arabic. */
export function Icon({ name, size = SIZES.icon, color = COLORS.text }) {
  const { isRightToLeft } = useLocale();
  const style = isRightToLeft && DIRECTIONAL_ICONS.includes(name) ? MIRRORED_STYLE : undefined;
  return <MaterialCommunityIcons name={name} size={size} color={color} style={style} aria-hidden />;
}
