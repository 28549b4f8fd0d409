import { useBundledItems } from '../../store/planStore';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { TaskRow } from './TaskRow';

/** The bundled tasks `taskIds` under `title`. It shows nothing after the pregnancy has ended. */
export function TaskSection({ title, taskIds }) {
  const items = useBundledItems(taskIds);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {items.map((item) => (
          <TaskRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </>
  );
}
