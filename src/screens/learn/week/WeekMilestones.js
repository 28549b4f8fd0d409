import { useTranslation } from 'react-i18next';
import { MilestoneRow } from '../../../components/MilestoneRow';
import { RowSection } from '../../../components/RowSection';
import { useRecords } from '../../../store/contentHooks';

/** The milestones of pregnancy week `week`. Those that count from the birth are left out. */
export function WeekMilestones({ week }) {
  const { t } = useTranslation();
  const milestones = useRecords('milestones').filter(
    (milestone) => milestone.windowAnchor === 'dueDate' && milestone.week === week,
  );

  return (
    <RowSection title={t('learn.week.milestones')}>
      {milestones.map((milestone) => (
        <MilestoneRow key={milestone.id} milestone={milestone} subtitle={milestone.summary} />
      ))}
    </RowSection>
  );
}
