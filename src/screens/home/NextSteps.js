import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { OverdueSummary } from '../../components/tasks/OverdueSummary';
import { TaskRow } from '../../components/tasks/TaskRow';
import { getItemsWithTiming, getNextSteps } from '../../domain/planItems';
import { useLocale } from '../../i18n/LocaleProvider';
import { usePlanItems } from '../../store/planStore';
import { UpcomingDeadlines } from './UpcomingDeadlines';

const TITLE_KEYS_BY_STAGE = { pastDue: 'home.pastDueSteps', born: 'home.afterBirthSteps' };

function NothingDueCard({ items }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [nextItem] = getItemsWithTiming(items, 'upcoming');
  const message =
    nextItem &&
    t('home.nothingDue.next', {
      title: nextItem.task.title,
      date: formatDate(nextItem.window.startDate, 'dayAndMonth'),
    });

  return (
    <Card hasPadding={false}>
      <EmptyState spot="allDone" title={t('home.nothingDue.title')} message={message} />
    </Card>
  );
}

export function NextSteps({ stage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = usePlanItems();
  const nextSteps = getNextSteps(items);

  return (
    <>
      <SectionHeader
        title={t(TITLE_KEYS_BY_STAGE[stage] ?? 'home.nextSteps')}
        actionLabel={t('home.seePlan')}
        onAction={() => navigation.navigate('Plan')}
      />
      {nextSteps.length === 0 ? (
        <NothingDueCard items={items} />
      ) : (
        <RowGroup>
          {nextSteps.map((item) => (
            <TaskRow key={item.id} item={item} isCompact />
          ))}
        </RowGroup>
      )}
      <UpcomingDeadlines items={items} />
      <OverdueSummary items={items} />
    </>
  );
}
