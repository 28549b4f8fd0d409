import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ArticleRow } from '../../components/content/ArticleRows';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import {
  FIRST_ILLUSTRATED_WEEK,
  FIRST_TERM_WEEK,
  getGestationalAgeOnDate,
  LAST_ILLUSTRATED_WEEK,
} from '../../domain/gestationalAge';
import { useToday } from '../../store/clockStore';
import { useRecord } from '../../store/contentHooks';
import { useProfile } from '../../store/profileStore';
import { CountdownCard } from './CountdownCard';
import { HomeTitle } from './HomeTitle';
import { PregnancyRing } from './PregnancyRing';

function PastDueArticleRow() {
  const { t } = useTranslation();
  const article = useRecord('articles', 'past-due-date');
  return <ArticleRow article={article} subtitle={t('home.stillPregnant')} />;
}

function TermRows({ isPastDue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="baby-face-outline"
        tone="green"
        title={t('home.birthPrompt.title')}
        subtitle={t('home.birthPrompt.subtitle')}
        onPress={() => navigation.navigate('Birth')}
      />
      {isPastDue && <PastDueArticleRow />}
    </RowGroup>
  );
}

function DateNotice({ noticeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="calendar-edit"
        tone="amber"
        title={t(`home.${noticeId}.title`)}
        subtitle={t(`home.${noticeId}.subtitle`)}
        onPress={() => navigation.navigate('DueDateSettings')}
      />
    </RowGroup>
  );
}

/** The top of Home from the first entered date until the birth is recorded. */
export function PregnancyOverview({ stage }) {
  const { t } = useTranslation();
  const { dueDate } = useProfile();
  const age = getGestationalAgeOnDate(dueDate, useToday());
  const hasWeek = stage !== 'dateTooFar' && age.week <= LAST_ILLUSTRATED_WEEK;

  return (
    <>
      <HomeTitle title={hasWeek ? t('common.weekAndDay', age) : t('home.welcome')} />
      <PregnancyRing age={age} hasWeek={hasWeek} />
      <CountdownCard age={age} dueDate={dueDate} />
      {stage === 'dateTooFar' && <DateNotice noticeId="checkDate" />}
      {stage === 'pregnant' && age.week < FIRST_ILLUSTRATED_WEEK && <DateNotice noticeId="earlyWeeks" />}
      {age.week >= FIRST_TERM_WEEK && <TermRows isPastDue={stage === 'pastDue'} />}
    </>
  );
}
