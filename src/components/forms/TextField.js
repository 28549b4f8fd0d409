import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Field, getControlStyle } from './Field';

/** A labelled text input. It sets no `maxLength`, which would cut pasted text without a message. */
export function TextField({ label, hint, error, value, onChange, multiline, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <AppTextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[getControlStyle({ error, isActive: isFocused }), multiline && styles.multiline]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
