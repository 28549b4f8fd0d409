import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { AppointmentChangeRow, DueDateChangeRow, TaskChangeRow } from './ChangeRows';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

function ChangeSection({ title, changes, Row }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = changes.length - rowCount;
  if (changes.length === 0) return null;

  return (
    <>
      {title && <SectionHeader title={title} />}
      <RowGroup>
        {changes.slice(0, rowCount).map((change) => (
          <Row key={change.id} change={change} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('sync.changes.showMore', { hiddenCount })}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}

/** What a sync changed on this phone. Each section starts with a few rows, as a first sync can bring hundreds. */
export function ChangeList({ changesByKind: { dueDate, appointment, taskState } }) {
  const { t } = useTranslation();

  return (
    <>
      <ChangeSection changes={dueDate} Row={DueDateChangeRow} />
      <ChangeSection
        title={t('sync.changes.appointments')}
        changes={appointment}
        Row={AppointmentChangeRow}
      />
      <ChangeSection title={t('sync.changes.tasks')} changes={taskState} Row={TaskChangeRow} />
    </>
  );
}
