import { COLORS, RADII, TONES } from '../../src/constants/theme';

export function BrowserTimePicker({ label, value, onChange }) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

const style = {
  padding: 14,
  border: 0,
  borderRadius: RADII.tile,
  background: TONES.grey.tint,
  color: COLORS.text,
  fontSize: 20,
  fontFamily: 'sans-serif',
};
