import { useTranslation } from 'react-i18next';
import { toDateString } from '../../domain/calendarDate';
import { joinLabels } from '../../i18n/formats';
import { useMovementSessions, useMovementStore } from '../../store/movementStore';
import { useSyncPeerStore } from '../../store/syncPeerStore';
import { useBookmarkedRecords } from '../../store/useBookmarkedRecords';
import { useVoiceStore } from '../../store/voiceStore';
import { useWeightEntries } from '../../store/weightStore';
import { useLogLabels } from './useLogLabels';

/** Returns the line under each entry point, by route name. */
export function useMeSummaries() {
  const { t } = useTranslation();
  const { getDayLabel, getInstantLabel, getWeightLabel } = useLogLabels();
  const [latestWeight] = useWeightEntries(1);
  const [latestSession] = useMovementSessions(1);
  const isSessionRunning = useMovementStore((state) => state.activeSession !== null);
  const recordingCount = useVoiceStore((state) => state.recordings.length);
  const bookmarkCount = useBookmarkedRecords().length;
  const peer = useSyncPeerStore((state) => state.peer);

  function getMovementSummary() {
    if (isSessionRunning) return t('me.movements.running');
    if (!latestSession) return t('me.movements.noSessions');
    return t('me.movements.lastSession', { day: getDayLabel(toDateString(latestSession.startedAt)) });
  }

  function getSyncSummary() {
    if (!peer) return t('me.sync.notPaired');
    if (!peer.lastSyncAt) return t('me.sync.neverSynced');
    return t('me.sync.lastSync', { dayAndTime: getInstantLabel(peer.lastSyncAt) });
  }

  return {
    Weight: latestWeight
      ? joinLabels(getWeightLabel(latestWeight.kg), getDayLabel(latestWeight.date))
      : t('me.weight.noEntries'),
    Movements: getMovementSummary(),
    Voices:
      recordingCount > 0 ? t('me.voices.count', { count: recordingCount }) : t('me.voices.noRecordings'),
    Stories: t('me.stories.summary'),
    Bookmarks: bookmarkCount > 0 ? t('me.bookmarks.count', { count: bookmarkCount }) : t('me.bookmarks.none'),
    Sync: getSyncSummary(),
    Settings: t('me.settingsSummary'),
  };
}
