import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Footnote } from '../../components/Footnote';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useForm } from '../../components/forms/useForm';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { NEWBORN_IMAGE } from '../../data/illustrations/babyImages';
import { getBirthDateError } from '../../domain/profileDateRules';
import { isExpectingTwins } from '../../domain/tailoring';
import { useToday } from '../../store/clockStore';
import { useProfile, useSaveProfile } from '../../store/profileStore';

/** Records, corrects or removes the birth date. */
export function BirthScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { dueDate, birthDate, hasExtendedProtection, tailoringAnswers } = useProfile();
  const saveProfile = useSaveProfile();

  function validateBirth(values) {
    const key = getBirthDateError(values.birthDate, { dueDate, today });
    return key ? { birthDate: { key } } : {};
  }

  const form = useForm({
    initialValues: { birthDate, hasExtendedProtection },
    validate: validateBirth,
    save: saveProfile,
  });
  const protection = form.getFieldProps('hasExtendedProtection');
  const removeBirthDate = () =>
    form.closeAfterWrite(
      () => saveProfile({ birthDate: null, hasExtendedProtection: isExpectingTwins(tailoringAnswers) }),
      {
        message: t('settings.birth.removed'),
        undo: () => saveProfile({ birthDate, hasExtendedProtection }),
      },
    );

  return (
    <FormScreen form={form} title={t('settings.birth.title')}>
      <Illustration source={NEWBORN_IMAGE} size={160} style={styles.picture} />
      <Card>
        <DateField
          label={t('settings.birth.date')}
          hint={t('settings.birth.dateHint')}
          {...form.getFieldProps('birthDate')}
        />
      </Card>
      <RowGroup>
        <ListRow
          role="checkbox"
          aria-checked={protection.value}
          title={t('settings.birth.protection')}
          subtitle={t('settings.birth.protectionHint')}
          trailing={<CheckMark isChecked={protection.value} isSquare tone="blue" />}
          onPress={() => protection.onChange(!protection.value)}
        />
      </RowGroup>
      <Footnote icon="cellphone-lock">{t('settings.thisPhoneOnly')}</Footnote>
      {birthDate && (
        <Button variant="text" tone="coral" label={t('settings.birth.remove')} onPress={removeBirthDate} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
