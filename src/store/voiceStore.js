import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { deleteRecording, listRecordings, updateRecording } from '../database/recordingRepository';
import { createRecordingSession } from './recordingSession';
import { defineStore } from './storeRegistry';

export const LEVEL_HISTORY_LENGTH = 28;

export const useVoiceStore = defineStore((set, get, { database, services }) => {
  let session = null;

  function showProgress({ durationSec, level }) {
    const levels = [...(get().progress?.levels ?? []), level].slice(-LEVEL_HISTORY_LENGTH);
    set({ progress: { durationSec, levels } });
  }

  return {
    recordings: listRecordings(database),
    /** `{ durationSec, levels }` while the microphone records, else null. Levels run from 0 to 1. */
    progress: null,

    /** Records under `name` and resolves like the session's `run`. A second call meanwhile resolves to `{}`. */
    async recordVoice(name) {
      if (session) return {};
      session = createRecordingSession({ database, services }, { name, onProgress: showProgress });
      const outcome = await session.run();
      session = null;
      set({ progress: null, recordings: listRecordings(database) });
      return outcome;
    },

    stopRecording: (stopReason) => session?.stop(stopReason),

    renameRecording(id, { name, speaker }) {
      updateRecording(database, id, { name, speaker });
      set({ recordings: listRecordings(database) });
    },

    /** The file goes first: a row without a file is visible and can be deleted again. */
    deleteRecording({ id, fileName }) {
      services.recordingFiles.deleteFile(fileName);
      deleteRecording(database, id);
      set({ recordings: listRecordings(database) });
    },
  };
});

export function useHasAudio({ fileName }) {
  const { recordingFiles } = useServices();
  return useMemo(() => recordingFiles.hasAudio(fileName), [recordingFiles, fileName]);
}
