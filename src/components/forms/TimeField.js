import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** Picks an `HH:mm` time with the platform's picker. */
export function TimeField({ label, hint, value, onChange }) {
  const { TimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint}>
      <PickerButton
        label={label}
        icon="clock-outline"
        valueText={value}
        isActive={isOpen}
        aria-expanded={isOpen}
        onPress={togglePicker}
      />
      {isOpen && (
        <TimePicker label={label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
