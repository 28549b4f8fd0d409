import { useTranslation } from 'react-i18next';
import { RowSection } from '../../components/RowSection';
import { TaskRow } from '../../components/tasks/TaskRow';
import { getNearDeadlines } from '../../domain/planItems';
import { useToday } from '../../store/clockStore';

/** The near deadlines among the plan `items` that the three next steps leave out. */
export function UpcomingDeadlines({ items }) {
  const { t } = useTranslation();
  const deadlineItems = getNearDeadlines(items, useToday());

  return (
    <RowSection title={t('home.deadlines')}>
      {deadlineItems.map((item) => (
        <TaskRow key={item.id} item={item} isCompact />
      ))}
    </RowSection>
  );
}
