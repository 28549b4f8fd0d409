import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Footnote } from '../../components/Footnote';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { getFormErrors } from '../../domain/formErrors';
import { createWeightSchema } from '../../domain/weightSchema';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../store/clockStore';
import { useWeightStore } from '../../store/weightStore';

/** Adds a weight entry, or edits the one with the route's `id`. */
export function WeightFormScreen({ route }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const today = useToday();
  const { getEntry, saveEntry, deleteEntry } = useWeightStore((state) => state);
  const [entry] = useState(() => route.params?.id && getEntry(route.params.id));
  const schema = createWeightSchema(today);
  const form = useForm({
    initialValues: entry ? { kg: formatNumber(entry.kg, 1), date: entry.date } : { kg: '', date: today },
    validate: (values) => getFormErrors(schema, values),
    save: (values) => saveEntry({ ...entry, ...schema.parse(values) }),
    savedMessage: t('me.weight.saved'),
  });

  const deleteWithUndo = () =>
    form.closeAfterWrite(() => deleteEntry(entry.id), {
      message: t('me.weight.deleted'),
      undo: () => saveEntry(entry),
    });

  return (
    <FormScreen
      form={form}
      title={entry ? t('me.weight.edit') : t('me.weight.add')}
      headerAction={entry && <DeleteButton onPress={deleteWithUndo} />}
    >
      <Card>
        <TextField
          label={t('me.weight.value')}
          hint={t('me.weight.valueHint')}
          inputMode="decimal"
          autoFocus={!entry}
          {...form.getFieldProps('kg')}
        />
        <DateField label={t('me.weight.date')} {...form.getFieldProps('date')} />
      </Card>
      <Footnote icon="shield-lock-outline">{t('me.privacy')}</Footnote>
    </FormScreen>
  );
}
