import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { APPOINTMENT_APPEARANCES } from '../../constants/appearances';
import { APPOINTMENT_TYPES } from '../../domain/appointments';

/** The fields that the appointment and series forms share. `children` are the cards that say when. */
export function AppointmentFields({ form, children }) {
  const { t } = useTranslation();
  const getTypeLabel = (type) => t(`calendar.types.${type}`);
  const typeOptions = APPOINTMENT_TYPES.map((value) => ({
    value,
    label: getTypeLabel(value),
    icon: APPOINTMENT_APPEARANCES[value].icon,
  }));

  /** The title follows the type until the user writes their own. */
  function changeType(type) {
    const { title, type: previousType } = form.values;
    const hasOwnTitle = title.trim() !== '' && title !== getTypeLabel(previousType);
    form.setValues({ type, title: hasOwnTitle ? title : getTypeLabel(type) });
  }

  return (
    <>
      <Card>
        <SelectField
          label={t('calendar.form.type')}
          options={typeOptions}
          value={form.values.type}
          onChange={changeType}
        />
        <TextField label={t('calendar.form.title')} {...form.getFieldProps('title')} />
      </Card>
      {children}
      <Card>
        <TextField label={t('calendar.form.location')} {...form.getFieldProps('location')} />
        <TextField
          label={t('calendar.form.privateNote')}
          hint={t('calendar.form.privateNoteHint')}
          multiline
          {...form.getFieldProps('privateNote')}
        />
      </Card>
    </>
  );
}
