import { BelowTheFold } from '../../components/BelowTheFold';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TailoringRow } from '../../components/tasks/PlanToolRows';
import { usePregnancyStage, useProfile } from '../../store/profileStore';
import { BabyOverview } from './BabyOverview';
import { CurrentMilestones } from './CurrentMilestones';
import { HomeShortcuts } from './HomeShortcuts';
import { NextAppointmentCard } from './NextAppointmentCard';
import { NextSteps } from './NextSteps';
import { NoDateOverview } from './NoDateOverview';
import { PregnancyOverview } from './PregnancyOverview';
import { SupportOverview } from './SupportOverview';

const STAGE_OVERVIEWS = {
  noDate: NoDateOverview,
  dateTooFar: PregnancyOverview,
  pregnant: PregnancyOverview,
  dueToday: PregnancyOverview,
  pastDue: PregnancyOverview,
  born: BabyOverview,
  ended: SupportOverview,
};

export function HomeScreen() {
  const stage = usePregnancyStage();
  const Overview = STAGE_OVERVIEWS[stage];
  const isTailored = useProfile().tailoringAnswers !== null;
  const hasPlan = stage !== 'noDate' && stage !== 'ended';

  // The key scrolls a new stage back to its top.
  return (
    <Screen key={stage} isTab>
      <Overview stage={stage} />
      <NextAppointmentCard hasEmptyState={!hasPlan} />
      {hasPlan && (
        <>
          {!isTailored && (
            <RowGroup>
              <TailoringRow />
            </RowGroup>
          )}
          <NextSteps stage={stage} />
          <BelowTheFold>
            <CurrentMilestones />
            <HomeShortcuts stage={stage} />
          </BelowTheFold>
        </>
      )}
    </Screen>
  );
}
