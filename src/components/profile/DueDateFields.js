import { useTranslation } from 'react-i18next';
import { BABY_IMAGES } from '../../data/illustrations/babyImages';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';
import { addDaysToDate } from '../../domain/calendarDate';
import { resolveDueDateEntry } from '../../domain/dueDateEntry';
import { getGestationalAgeOnDate } from '../../domain/gestationalAge';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../store/clockStore';
import { useProfile } from '../../store/profileStore';
import { Card } from '../Card';
import { ChoiceChips } from '../ChoiceChips';
import { DateField } from '../forms/DateField';
import { Illustration } from '../Illustration';
import { ListRow } from '../ListRow';

/** Per method: the entry's field, and the offset from today at which an empty picker opens. */
const METHODS = {
  dueDate: { field: 'dueDate', initialDayOffset: 180 },
  lmp: { field: 'lmpDate', initialDayOffset: -56 },
};

function WeekPreview({ dueDate }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const age = getGestationalAgeOnDate(dueDate, useToday());

  return (
    <Card tone="coral" hasPadding={false} aria-live="polite">
      <ListRow
        picture={<Illustration source={BABY_IMAGES[age.week] ?? SPOT_IMAGES.nest} size={64} />}
        overline={t('common.today')}
        title={age.week < 0 ? t('home.checkDate.title') : t('common.weekAndDay', age)}
        subtitle={t('onboarding.dueDate.preview', { date: formatDate(dueDate, 'fullDate') })}
      />
    </Card>
  );
}

/**
 * Edits a due date entry (src/domain/dueDateEntry.js) with a live preview of the week. `errorKey` is shown at
 * once for a wrong date, and for a missing one only if `isSubmitted`.
 */
export function DueDateFields({ entry, errorKey, isSubmitted, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { birthDate } = useProfile();
  const { field, initialDayOffset } = METHODS[entry.method];
  const isErrorShown = errorKey && (isSubmitted || entry[field]);

  return (
    <>
      <Card>
        <ChoiceChips
          label={t('onboarding.dueDate.method')}
          options={Object.keys(METHODS).map((value) => ({
            value,
            label: t(`onboarding.dueDate.${value}.option`),
          }))}
          value={entry.method}
          onChange={(method) => onChange({ ...entry, method })}
          isFilling
        />
        <DateField
          label={t(`onboarding.dueDate.${entry.method}.label`)}
          hint={t(`onboarding.dueDate.${entry.method}.hint`)}
          error={isErrorShown ? t(`common.errors.${errorKey}`) : undefined}
          value={entry[field]}
          initialDate={addDaysToDate(today, initialDayOffset)}
          onChange={(date) => onChange({ ...entry, [field]: date })}
        />
      </Card>
      {!errorKey && !birthDate && <WeekPreview dueDate={resolveDueDateEntry(entry).dueDate} />}
    </>
  );
}
