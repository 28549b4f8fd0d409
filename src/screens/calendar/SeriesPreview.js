import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextList } from '../../components/content/TextList';
import { toTimeString } from '../../domain/calendarDate';
import { useLocale } from '../../i18n/LocaleProvider';

export function SeriesPreview({ startTimes }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  if (startTimes.length === 0) return null;

  const formatStartTime = (startAt) =>
    t('common.dayAndTime', { day: formatDate(startAt, 'fullWeekdayDate'), time: toTimeString(startAt) });

  return (
    <Card tone="blue" title={t('calendar.series.preview')}>
      <TextList items={startTimes.map(formatStartTime)} isNumbered />
    </Card>
  );
}
