import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ArticleSection } from '../../components/content/ArticleRows';
import { ContentBlock } from '../../components/content/ContentBlocks';
import { ContentTitle } from '../../components/content/ContentTitle';
import { DisclaimerFootnote } from '../../components/content/DisclaimerFootnote';
import { LinkSection } from '../../components/content/LinkRows';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TaskSection } from '../../components/tasks/TaskSection';
import { useTaskLabels } from '../../components/tasks/useTaskLabels';
import { MILESTONE_TONE } from '../../constants/appearances';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecord } from '../../store/contentHooks';
import { useScheduledMilestones } from '../../store/planStore';

export function MilestoneScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { getBasisLabel } = useTaskLabels();
  const milestone = useRecord('milestones', route.params.id);
  const schedule = useScheduledMilestones().find(({ id }) => id === milestone.id);

  return (
    <Screen title={t('plan.milestone')}>
      <ContentTitle title={milestone.title} termId={milestone.termId} />
      {schedule && (
        <Card tone={MILESTONE_TONE} hasPadding={false}>
          <ListRow
            picture={<DateTile date={schedule.date} tone={MILESTONE_TONE} />}
            title={formatDate(schedule.date, 'fullWeekdayDate')}
            subtitle={getBasisLabel(milestone.windowAnchor, schedule)}
          />
        </Card>
      )}
      <Card>
        <AppText variant="label">{milestone.summary}</AppText>
        {milestone.blocks.map((block, index) => (
          <ContentBlock key={index} block={block} tone={MILESTONE_TONE} />
        ))}
      </Card>
      <TaskSection title={t('plan.inYourPlan')} taskIds={milestone.taskIds} />
      <ArticleSection articleIds={milestone.articleIds} />
      <LinkSection linkIds={milestone.linkIds} />
      <DisclaimerFootnote />
    </Screen>
  );
}
