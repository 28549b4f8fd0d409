import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../components/BelowTheFold';
import { BookmarkButton } from '../../components/BookmarkButton';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ArticleSection } from '../../components/content/ArticleRows';
import { ContentTitle } from '../../components/content/ContentTitle';
import { LinkSection } from '../../components/content/LinkRows';
import { SourcesNote } from '../../components/content/SourcesNote';
import { Screen } from '../../components/Screen';
import { TaskSection } from '../../components/tasks/TaskSection';
import { useChangeTaskStatus } from '../../components/tasks/useChangeTaskStatus';
import { useTaskLabels } from '../../components/tasks/useTaskLabels';
import { PATH_APPEARANCES } from '../../constants/appearances';
import { useBundledItems } from '../../store/planStore';
import { TaskDateCard } from './TaskDateCard';
import { TaskInstructions } from './TaskInstructions';

export function TaskScreen({ route }) {
  const { t } = useTranslation();
  const { getWeeksLabel } = useTaskLabels();
  const changeStatus = useChangeTaskStatus();
  const [item] = useBundledItems([route.params.id]);
  if (!item) return null;

  const { task } = item;
  const { tone } = PATH_APPEARANCES[task.path];
  const weeksLabel = getWeeksLabel(item);
  const isOpen = item.status === 'open';
  const relatedTasks = <TaskSection title={t('plan.task.relatedTasks')} taskIds={task.relatedIds} />;
  const footer = isOpen ? (
    <Button icon="check" label={t('plan.task.markDone')} onPress={() => changeStatus([item], 'done')} />
  ) : (
    <Button
      variant="surface"
      icon="undo"
      label={t('plan.task.reopen')}
      onPress={() => changeStatus([item], 'open')}
    />
  );

  return (
    <Screen
      title={t(`plan.paths.${task.path}.title`)}
      headerAction={<BookmarkButton targetType="task" targetId={task.id} />}
      footer={footer}
    >
      <ContentTitle
        title={task.title}
        termId={task.termId}
        chips={
          <>
            <Chip icon="account-outline" tone={tone} label={t(`plan.parents.${task.parent}`)} />
            {weeksLabel && <Chip tone={tone} label={weeksLabel} />}
            {task.isOptional && <Chip label={t('plan.task.optional')} />}
          </>
        }
      />
      <TaskDateCard item={item} tone={tone} />
      {!isOpen && relatedTasks}
      <TaskInstructions task={task} tone={tone} onSkip={isOpen && (() => changeStatus([item], 'skipped'))} />
      <BelowTheFold>
        <LinkSection linkIds={task.linkIds} />
        {isOpen && relatedTasks}
        <ArticleSection articleIds={task.articleIds} />
        <SourcesNote sources={task.sources} factsDate={task.factsDate} />
      </BelowTheFold>
    </Screen>
  );
}
