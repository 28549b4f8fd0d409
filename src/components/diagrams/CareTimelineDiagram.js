import { useTranslation } from 'react-i18next';
import { useRecordsById } from '../../store/contentHooks';
import { DiagramFrame } from './DiagramFrame';
import { TimelineAxis, TimelineRow } from './Timeline';

const TICK_WEEKS = [8, 16, 24, 32, 40];
const CHECKUP_WEEKS = [8, 12, 16, 20, 24, 28, 32, 34, 36, 38, 40];

/** The weeks come from the plan's tasks, so the two cannot disagree. */
const ROWS = [
  { id: 'ultrasounds', tone: 'blue', taskIds: ['first-ultrasound', 'second-ultrasound', 'third-ultrasound'] },
  { id: 'antibodyTest', tone: 'violet', taskIds: ['rhesus-and-antibody-test'] },
  { id: 'diabetesTest', tone: 'violet', taskIds: ['diabetes-test'] },
  { id: 'antiD', tone: 'coral', taskIds: ['ask-about-anti-d'] },
  { id: 'whoopingCough', tone: 'coral', taskIds: ['whooping-cough-vaccine'], isOpenEnded: true },
];

const getPosition = (week) => (week - TICK_WEEKS[0]) / (TICK_WEEKS[1] - TICK_WEEKS[0]);

function TaskWindowRow({ id, tone, taskIds, isOpenEnded }) {
  const { t } = useTranslation();
  const tasks = useRecordsById('tasks', taskIds);
  const ranges = tasks.map((task) =>
    t('common.numberRange', { start: task.windowStartWeek, end: task.windowEndWeek }),
  );
  const caption = isOpenEnded
    ? t('learn.diagrams.careTimeline.fromWeek', { week: tasks[0].windowStartWeek })
    : t('learn.diagrams.careTimeline.weeks', { ranges: ranges.join(t('common.listSeparator')) });

  return (
    <TimelineRow
      title={t(`learn.diagrams.careTimeline.${id}`)}
      caption={caption}
      tone={tone}
      bars={tasks.map((task) => ({
        start: getPosition(task.windowStartWeek),
        end: getPosition(task.windowEndWeek + 1),
      }))}
    />
  );
}

export function CareTimelineDiagram() {
  const { t } = useTranslation();

  return (
    <DiagramFrame diagramId="careTimeline" note={t('learn.diagrams.careTimeline.note')}>
      <TimelineAxis labels={TICK_WEEKS} highlightIndex={TICK_WEEKS.length - 1} />
      <TimelineRow
        title={t('learn.diagrams.careTimeline.checkups')}
        caption={t('learn.diagrams.careTimeline.checkupRhythm')}
        tone="green"
        dots={CHECKUP_WEEKS.map(getPosition)}
      />
      {ROWS.map((row) => (
        <TaskWindowRow key={row.id} {...row} />
      ))}
    </DiagramFrame>
  );
}
