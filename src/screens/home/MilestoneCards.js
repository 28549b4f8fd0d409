import { useTranslation } from 'react-i18next';
import { MilestoneRow } from '../../components/MilestoneRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { getCurrentMilestones } from '../../domain/milestoneSchedule';
import { useToday } from '../../store/clockStore';
import { useScheduledMilestones } from '../../store/planStore';

export function MilestoneCards() {
  const { t } = useTranslation();
  const milestones = getCurrentMilestones(useScheduledMilestones(), useToday());
  if (milestones.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.thisWeekInGermany')} />
      <RowGroup>
        {milestones.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} subtitle={milestone.summary} />
        ))}
      </RowGroup>
    </>
  );
}
