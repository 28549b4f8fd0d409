import { defineStore } from './storeRegistry';

/** Plays one recording at a time. `playback` is its `{ recordingId, isPlaying, positionSec, hasFailed }`, or null. */
export const usePlaybackStore = defineStore((set, get, { services: { player } }) => {
  let sound = null;

  const updatePlayback = (changes) => set({ playback: { ...get().playback, ...changes } });

  function stopPlayback() {
    sound?.release();
    sound = null;
    set({ playback: null });
  }

  function loadRecording({ id, fileName }) {
    stopPlayback();
    set({ playback: { recordingId: id, isPlaying: false, positionSec: 0, hasFailed: false } });
    sound = player.loadSound(fileName, {
      onProgress: updatePlayback,
      onFinish: stopPlayback,
      onError: () => updatePlayback({ isPlaying: false, hasFailed: true }),
    });
  }

  return {
    playback: null,
    stopPlayback,

    playRecording(recording) {
      const { playback } = get();
      if (playback?.recordingId !== recording.id || playback.hasFailed) loadRecording(recording);
      updatePlayback({ isPlaying: true });
      sound.play();
    },

    pausePlayback() {
      sound.pause();
      updatePlayback({ isPlaying: false });
    },
  };
});
