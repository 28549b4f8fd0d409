import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { TaskRow } from '../../components/tasks/TaskRow';
import { getNearDeadlines } from '../../domain/planItems';
import { useToday } from '../../store/clockStore';

/** The near deadlines among the plan `items` that the three next steps leave out. */
export function UpcomingDeadlines({ items }) {
  const { t } = useTranslation();
  const deadlineItems = getNearDeadlines(items, useToday());
  if (deadlineItems.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.deadlines')} />
      <RowGroup>
        {deadlineItems.map((item) => (
          <TaskRow key={item.id} item={item} isCompact />
        ))}
      </RowGroup>
    </>
  );
}
