import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Footnote } from '../../components/Footnote';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { DeleteButton } from '../../components/DeleteButton';
import { getFormErrors } from '../../domain/formErrors';
import { personalTaskSchema } from '../../domain/personalTaskSchema';
import { PLAN_PATHS } from '../../domain/planItems';
import { usePlanStore } from '../../store/planStore';
import { useHasPregnancyEnded } from '../../store/profileStore';

/** Adds a personal task to the route's `path`, or edits the one with the route's `id`. */
export function PersonalTaskScreen({ route }) {
  const { t } = useTranslation();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const { personalTasks, savePersonalTask, deletePersonalTask } = usePlanStore((state) => state);
  const [task] = useState(personalTasks.find(({ id }) => id === route.params.id));
  const form = useForm({
    initialValues: task ?? { title: '', path: route.params.path, date: null },
    validate: (values) => getFormErrors(personalTaskSchema, values),
    save: (values) => savePersonalTask({ ...task, ...personalTaskSchema.parse(values) }),
  });

  const deleteTask = () =>
    form.closeAfterWrite(() => deletePersonalTask(task.id), {
      message: t('plan.personal.deleted'),
      undo: () => savePersonalTask(task),
    });

  return (
    <FormScreen
      form={form}
      title={task ? t('plan.personal.caption') : t('plan.personal.add')}
      headerAction={task && <DeleteButton onPress={deleteTask} />}
    >
      <Card>
        <TextField label={t('plan.personal.title')} {...form.getFieldProps('title')} />
        {!hasPregnancyEnded && (
          <Field label={t('plan.personal.path')}>
            <ChoiceChips
              label={t('plan.personal.path')}
              options={PLAN_PATHS.map((value) => ({ value, label: t(`plan.paths.${value}.short`) }))}
              {...form.getFieldProps('path')}
            />
          </Field>
        )}
        <DateField label={t('plan.personal.date')} isOptional {...form.getFieldProps('date')} />
      </Card>
      <Footnote icon="shield-lock-outline">{t('plan.personal.privacy')}</Footnote>
    </FormScreen>
  );
}
