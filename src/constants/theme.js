export const COLORS = {
  text: '#2E3A59',
  secondaryText: '#5A6480',
  inverseText: '#FFFFFF',
  divider: '#E9EDF5',
  rule: '#CFDAEE',
  booklet: '#8DB8EE',
  outline: '#8590AB',
  surface: '#FFFFFF',
  translucentSurface: 'rgba(255, 255, 255, 0.72)',
  track: 'rgba(255, 255, 255, 0.6)',
  scrim: 'rgba(30, 36, 61, 0.5)',
  progress: '#E0557A',
  transparent: 'transparent',
};

/** Each tone's `color` reaches a contrast of 4.5:1 on its `tint`, on white and on the background. */
export const TONES = {
  blue: { color: '#2563B5', tint: '#E4EEFC' },
  coral: { color: '#B62F4D', tint: '#FFE7EB' },
  violet: { color: '#6A4FC7', tint: '#EEE9FD' },
  green: { color: '#177150', tint: '#DFF5EB' },
  amber: { color: '#935600', tint: '#FFF0D4' },
  grey: { color: '#5A6480', tint: '#EFF1F7' },
  // The exception: it is used only on its tint and on the backgrounds of `NIGHT_COLORS`.
  night: { color: '#F6DFAE', tint: '#2B325A' },
};

/** The story view. The night sky picture fades to `background`. */
export const NIGHT_COLORS = { background: '#161B33', sheet: '#20264A', text: '#CDD1E6' };

export const STORY_FONT_SIZES = { minimum: 16, initial: 19, maximum: 31, step: 3, lineHeightFactor: 1.65 };

export const SKIN_COLORS = { light: '#FFEBD9', shade: '#F3B99B', detail: '#E9A888' };

export const BACKGROUND_GRADIENT = {
  colors: ['#FFDDE3', '#F0EDFD', '#E0F7EA'],
  locations: [0, 0.48, 1],
  start: { x: 0.2, y: 0 },
  end: { x: 0.8, y: 1 },
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { tile: 14, control: 16, card: 20, dialog: 28, round: 999 };

export const SIZES = { touchTarget: 44, button: 54, iconTile: 44, icon: 22, smallIcon: 16, tabBar: 62 };

export const SHADOWS = {
  card: { boxShadow: '0 4px 16px rgba(46, 58, 89, 0.07)' },
  action: { boxShadow: '0 6px 16px rgba(37, 99, 181, 0.28)' },
  overlay: { boxShadow: '0 8px 24px rgba(46, 58, 89, 0.28)' },
  picture: { boxShadow: '0 12px 32px rgba(224, 85, 122, 0.28)' },
  tapTarget: { boxShadow: '0 0 0 12px rgba(224, 85, 122, 0.14)' },
  tabBar: { boxShadow: '0 -2px 12px rgba(46, 58, 89, 0.06)' },
};

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

export const DURATIONS_MS = { short: 180, long: 700 };

export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 46, weight: 'semibold' },
  title: { fontSize: 28, lineHeight: 34, weight: 'semibold' },
  heading: { fontSize: 22, lineHeight: 28, weight: 'semibold' },
  section: { fontSize: 18, lineHeight: 24, weight: 'medium' },
  label: { fontSize: 16, lineHeight: 22, weight: 'medium' },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  chip: { fontSize: 12, lineHeight: 16, weight: 'medium' },
};
