import { setAudioModeAsync } from 'expo-audio';

/** iOS resets each field that a call omits, so every call passes the whole mode. */
export function setAudioMode({ allowsRecording }) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}
