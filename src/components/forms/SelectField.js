import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/**
 * Picks one of `options` (`{ value, label, icon }`). iOS unfolds its wheel below the button. Android's picker
 * opens its own dialog, so it lies transparently over the button.
 */
export function SelectField({ label, options, value, onChange }) {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const buttonProps = { label, icon: selectedOption.icon, valueText: selectedOption.label };

  const renderPicker = (pickerProps) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      {...pickerProps}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    return (
      <Field label={label}>
        <PickerButton
          {...buttonProps}
          isActive={isWheelOpen}
          aria-expanded={isWheelOpen}
          onPress={() => setIsWheelOpen(!isWheelOpen)}
        />
        {isWheelOpen && renderPicker({ itemStyle: styles.wheelItem })}
      </Field>
    );
  }

  return (
    <Field label={label}>
      <View>
        <View aria-hidden>
          <PickerButton {...buttonProps} tabIndex={-1} />
        </View>
        {renderPicker({ prompt: label, style: [StyleSheet.absoluteFill, styles.transparentPicker] })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelItem: { color: COLORS.text },
  // Screen readers on Android skip a view whose opacity is exactly 0.
  transparentPicker: { opacity: 0.01 },
});
