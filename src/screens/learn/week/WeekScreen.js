import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { BookmarkButton } from '../../../components/BookmarkButton';
import { Button } from '../../../components/Button';
import { DisclaimerFootnote } from '../../../components/content/DisclaimerFootnote';
import { SupportCards } from '../../../components/profile/SupportCards';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TaskSection } from '../../../components/tasks/TaskSection';
import { useRecord } from '../../../store/contentHooks';
import { useHasPregnancyEnded } from '../../../store/profileStore';
import { useCurrentWeek } from './useCurrentWeek';
import { WeekFigures } from './WeekFigures';
import { WeekMilestones } from './WeekMilestones';
import { WeekPicker } from './WeekPicker';
import { WeekPicture } from './WeekPicture';
import { WeekTexts } from './WeekTexts';

export function WeekScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { week } = route.params;
  const record = useRecord('weeks', String(week));
  const currentWeek = useCurrentWeek();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const scrollRef = useRef(null);

  if (hasPregnancyEnded) {
    return (
      <Screen title={t('common.tabs.Learn')}>
        <SupportCards />
      </Screen>
    );
  }

  function selectWeek(nextWeek) {
    navigation.setParams({ week: nextWeek });
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <>
      <ScreenHeader
        title={t('learn.week.title')}
        action={<BookmarkButton targetType="week" targetId={record.id} />}
      />
      <WeekPicker selectedWeek={week} currentWeek={currentWeek} onSelect={selectWeek} />
    </>
  );
  const footer = currentWeek !== null && currentWeek !== week && (
    <Button
      icon="calendar-today"
      label={t('learn.week.backToCurrent')}
      onPress={() => selectWeek(currentWeek)}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <WeekPicture record={record} onSelect={selectWeek} />
      <WeekFigures record={record} />
      <WeekTexts record={record} />
      <BelowTheFold>
        <WeekMilestones week={week} />
        <TaskSection title={t('plan.inYourPlan')} taskIds={record.taskIds} />
        <DisclaimerFootnote />
      </BelowTheFold>
    </Screen>
  );
}
