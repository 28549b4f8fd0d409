import { Screen } from '../../components/Screen';
import { usePregnancyStage } from '../../store/profileStore';
import { BabyOverview } from './BabyOverview';
import { HomeShortcuts } from './HomeShortcuts';
import { MilestoneCards } from './MilestoneCards';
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
  const hasPlan = stage !== 'noDate' && stage !== 'ended';

  return (
    <Screen isTab>
      <Overview stage={stage} />
      <NextAppointmentCard />
      {hasPlan && (
        <>
          <NextSteps stage={stage} />
          <MilestoneCards />
          <HomeShortcuts stage={stage} />
        </>
      )}
    </Screen>
  );
}
