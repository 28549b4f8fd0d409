import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getControlStyle } from './Field';

/** A control that shows a value and opens a picker. */
export function PickerButton({ label, icon, valueText, placeholder, error, isActive, ...touchableProps }) {
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      style={[getControlStyle({ error, isActive }), styles.pickerButton]}
      {...touchableProps}
    >
      <Icon name={icon} size={20} color={TONES.blue.color} />
      <AppText color={valueText ? 'primary' : 'secondary'} style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={20} color={COLORS.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pickerButton: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  value: { flex: 1 },
});
