import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Field, getControlStyle } from './Field';

/** Steps an integer between `minimum` and `maximum`. `valueText` states the value with its unit. */
export function StepperField({ label, value, valueText, minimum, maximum, onChange }) {
  const { t } = useTranslation();

  return (
    <Field label={label}>
      <View style={[getControlStyle({}), styles.stepper]}>
        <IconButton
          icon="minus"
          variant="tile"
          tone="blue"
          label={t('common.decrease', { label })}
          disabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <AppText isCentered aria-live="polite" style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon="plus"
          variant="tile"
          tone="blue"
          label={t('common.increase', { label })}
          disabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  value: { flex: 1 },
});
