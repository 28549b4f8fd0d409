import { useBundledItems } from '../../store/planStore';
import { RowSection } from '../RowSection';
import { TaskRow } from './TaskRow';

/** The bundled tasks `taskIds` under `title`. It shows nothing after the pregnancy has ended. */
export function TaskSection({ title, taskIds }) {
  const items = useBundledItems(taskIds);

  return (
    <RowSection title={title}>
      {items.map((item) => (
        <TaskRow key={item.id} item={item} />
      ))}
    </RowSection>
  );
}
