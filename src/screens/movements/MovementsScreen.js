import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { usePageLimit } from '../../components/usePageLimit';
import { groupSessionsByDate } from '../../domain/movementSession';
import { useMovementSessions, useMovementStore } from '../../store/movementStore';
import { useHasPregnancyEnded } from '../../store/profileStore';
import { useTryWrite } from '../../store/useTryWrite';
import { useLogLabels } from '../me/useLogLabels';
import { MovementNote } from './MovementNote';
import { SessionRow } from './SessionRow';

const renderSession = (session) => <SessionRow session={session} />;
const renderItem = ({ item }) => <SectionListItem item={item} renderRow={renderSession} />;

export function MovementsScreen({ navigation }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const { getDayLabel, getInstantLabel, getWeekLabel } = useLogLabels();
  const activeStartedAt = useMovementStore((state) => state.activeSession?.startedAt);
  const startSession = useMovementStore((state) => state.startSession);
  const { limit, showNextPage } = usePageLimit();
  const shownSessions = useMovementSessions(limit);
  const sections = groupSessionsByDate(shownSessions).map(({ date, sessions }) => ({
    id: date,
    title: getDayLabel(date),
    note: getWeekLabel(date),
    rows: sessions,
  }));

  async function openSession() {
    if (await tryWrite(startSession)) navigation.navigate('MovementSession');
  }

  return (
    <ListScreen
      title={t('me.movements.title')}
      initialItemCount={8}
      data={flattenSections(sections)}
      getItemType={getSectionItemType}
      renderItem={renderItem}
      onEndReached={() => showNextPage(shownSessions.length)}
      footer={
        <Button
          icon="play"
          label={activeStartedAt ? t('me.movements.continue') : t('me.movements.start')}
          onPress={openSession}
        />
      }
    >
      {activeStartedAt && (
        <Card tone="coral" hasPadding={false}>
          <ListRow
            icon="timer-outline"
            tone="coral"
            title={t('me.movements.running')}
            subtitle={t('me.movements.startedAt', { dayAndTime: getInstantLabel(activeStartedAt) })}
            onPress={openSession}
          />
        </Card>
      )}
      {!activeStartedAt && sections.length === 0 && (
        <EmptyState
          spot={hasPregnancyEnded ? 'support' : 'movements'}
          title={hasPregnancyEnded ? t('me.movements.noSessions') : t('me.movements.empty.title')}
          message={!hasPregnancyEnded && t('me.movements.empty.message')}
        />
      )}
      <MovementNote />
    </ListScreen>
  );
}
