import { useTranslation } from 'react-i18next';
import { MilestoneRow } from '../../components/MilestoneRow';
import { RowSection } from '../../components/RowSection';
import { getCurrentMilestones } from '../../domain/milestoneSchedule';
import { useToday } from '../../store/clockStore';
import { useScheduledMilestones } from '../../store/planStore';

export function CurrentMilestones() {
  const { t } = useTranslation();
  const milestones = getCurrentMilestones(useScheduledMilestones(), useToday());

  return (
    <RowSection title={t('home.thisWeekInGermany')}>
      {milestones.map((milestone) => (
        <MilestoneRow key={milestone.id} milestone={milestone} subtitle={milestone.summary} />
      ))}
    </RowSection>
  );
}
