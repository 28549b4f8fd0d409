import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FormScreen } from '../../components/forms/FormScreen';
import { useForm } from '../../components/forms/useForm';
import { DueDateFields } from '../../components/profile/DueDateFields';
import { createDueDateEntry, getDueDateEntryError, resolveDueDateEntry } from '../../domain/dueDateEntry';
import { useToday } from '../../store/clockStore';
import { useProfile, useSaveProfile } from '../../store/profileStore';

export function DueDateSettingsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const getErrorKey = (entry) => getDueDateEntryError(entry, today, profile.dueDate);

  const form = useForm({
    initialValues: createDueDateEntry(profile),
    validate: (entry) => (getErrorKey(entry) ? { dueDate: { key: getErrorKey(entry) } } : {}),
    save: (entry) => saveProfile(resolveDueDateEntry(entry)),
  });

  return (
    <FormScreen form={form} title={t('settings.dueDate')}>
      <DueDateFields
        entry={form.values}
        errorKey={getErrorKey(form.values)}
        isSubmitted={form.isSubmitted}
        onChange={form.setValues}
      />
      <Footnote>{t('settings.dueDateNote')}</Footnote>
    </FormScreen>
  );
}
