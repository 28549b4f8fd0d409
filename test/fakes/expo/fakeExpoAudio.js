// Stands in for expo-audio 57 and follows AudioRecorder.swift and AudioRecorder.kt where the platforms differ.
import { Platform } from 'react-native';
import { disk, File, Paths } from './fakeExpoFileSystem';

const IS_IOS = Platform.OS === 'ios';
const BYTES_PER_MS = 8;
const DEACTIVATION_DELAY_MS = 100;

/** The phone's audio state, and the native objects that were created last. */
export const audioSystem = {
  reset() {
    Object.assign(audioSystem, {
      isPermitted: true,
      isBusy: false,
      isSpeakerphoneOn: false,
      mode: {},
      recorder: null,
      player: null,
    });
  },
};

class SharedObject {
  listeners = new Set();
  isReleased = false;

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }

  addListener(eventName, listener) {
    if (eventName === this.eventName) this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(status) {
    this.listeners.forEach((listener) => listener(status));
  }

  release() {
    this.isReleased = true;
  }
}

class AudioRecorder extends SharedObject {
  eventName = 'recordingStatusUpdate';
  state = 'idle';
  uri = '';
  meteringDb = -40;

  constructor(options) {
    super();
    this.options = options;
    if (IS_IOS) this.assignUri();
    audioSystem.recorder = this;
  }

  assignUri() {
    const { directory = 'cache', extension } = this.options;
    const fileName = `recording-${disk.sizesByUri.size}${extension}`;
    this.uri = new File(Paths[directory], IS_IOS ? 'ExpoAudio' : 'Audio', fileName).uri;
  }

  async prepareToRecordAsync() {
    if (audioSystem.isBusy) throw new Error('Failed to prepare recorder');
    if (!IS_IOS) this.assignUri();
    disk.sizesByUri.set(this.uri, 0);
    this.state = 'prepared';
  }

  record() {
    if (IS_IOS && !audioSystem.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state === 'prepared') Object.assign(this, { state: 'recording', startTimeMs: Date.now() });
  }

  getDurationMs() {
    if (this.state === 'paused') return this.pausedDurationMs;
    return this.state === 'recording' ? Date.now() - this.startTimeMs : 0;
  }

  getStatus() {
    this.assertNotReleased();
    const isRecording = this.state === 'recording';
    const hasMetering = this.options.isMeteringEnabled && (IS_IOS || isRecording);
    return {
      isRecording,
      durationMillis: this.getDurationMs(),
      ...(hasMetering && { metering: this.meteringDb }),
    };
  }

  flushFile() {
    if (this.getDurationMs() > 0) disk.sizesByUri.set(this.uri, this.getDurationMs() * BYTES_PER_MS);
  }

  async stop() {
    this.assertNotReleased();
    if (!audioSystem.isPermitted) throw new Error('Recording permission has not been granted');
    this.flushFile();
    this.state = 'stopped';
  }

  /** From Android 10 on, a call takes the microphone and the recorder receives zeros. */
  interruptByCall() {
    if (IS_IOS) this.pauseBySystem();
    else this.meteringDb = -160;
  }

  /** What the module does in the background. It emits no event. */
  pauseBySystem() {
    Object.assign(this, { pausedDurationMs: this.getDurationMs(), state: 'paused' });
  }

  /** iOS resets the state and the duration. Android only emits the event. */
  failEncoding() {
    this.flushFile();
    if (IS_IOS) this.state = 'error';
    this.emit({ isFinished: true, hasError: true, url: null });
  }
}

/** The iOS module checks only for running players. Deactivation ends the input of a running recorder. */
function deactivateSession() {
  if (!audioSystem.player.playing) audioSystem.recorder?.pauseBySystem();
}

class AudioPlayer extends SharedObject {
  eventName = 'playbackStatusUpdate';
  playing = false;

  constructor({ uri }, { keepAudioSessionActive }) {
    super();
    this.uri = uri;
    this.keepAudioSessionActive = keepAudioSessionActive;
    audioSystem.player = this;
  }

  emitStatus(changes) {
    this.emit({
      isLoaded: true,
      playing: this.playing,
      currentTime: 0,
      didJustFinish: false,
      error: null,
      ...changes,
    });
  }

  play() {
    this.assertNotReleased();
    this.playing = new File(this.uri).exists;
    this.emitStatus(this.playing ? {} : { isLoaded: false, error: 'Source error' });
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
    this.emitStatus();
    if (IS_IOS && !this.keepAudioSessionActive) setTimeout(deactivateSession, DEACTIVATION_DELAY_MS);
  }

  remove() {
    this.assertNotReleased();
  }
}

export const AudioModule = { AudioRecorder };
export const AudioQuality = { HIGH: 0x60 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export const createAudioPlayer = (source, options) => new AudioPlayer(source, options);
export const requestRecordingPermissionsAsync = async () => ({ granted: audioSystem.isPermitted });

export async function setAudioModeAsync(mode) {
  if (IS_IOS && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('playsInSilentMode == false and allowsRecording == true cannot be set on iOS');
  }
  audioSystem.mode = mode;
  if (!IS_IOS) audioSystem.isSpeakerphoneOn = !mode.shouldRouteThroughEarpiece;
}
