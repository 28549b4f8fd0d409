const CHUNK_INTERVAL_MS = 1000;
/** Ten minutes at this rate fit into localStorage. */
const BITS_PER_SECOND = 24_000;
const LEVEL_GAIN = 2;

function createLevelMeter(stream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);

  return {
    close: () => context.close(),
    getLevel() {
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.max(...samples) * LEVEL_GAIN);
    },
  };
}

/** Records the browser's microphone into `recordingFiles`, chunk by chunk, so that a reload keeps the audio. */
export function createBrowserRecorder({ recordingFiles, isDenied }) {
  let stream, mediaRecorder, levelMeter, startTimeMs, pendingWrite;

  const stopTracks = () => stream.getTracks().forEach((track) => track.stop());
  const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });

  return {
    async requestPermission() {
      stream = isDenied ? null : await openMicrophone().catch(() => null);
      if (stream) stopTracks();
      return stream !== null;
    },

    async start() {
      const fileName = `recording-${crypto.randomUUID()}.webm`;
      const chunks = [];
      const writeChunks = async () => recordingFiles.writeFile(fileName, await new Blob(chunks).bytes());

      stream = await openMicrophone();
      levelMeter = createLevelMeter(stream);
      mediaRecorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
      mediaRecorder.ondataavailable = ({ data }) => {
        chunks.push(data);
        pendingWrite = writeChunks();
      };
      mediaRecorder.start(CHUNK_INTERVAL_MS);
      startTimeMs = performance.now();
      return fileName;
    },

    getStatus: () => ({
      isRecording: mediaRecorder.state === 'recording',
      durationMs: performance.now() - startTimeMs,
      level: levelMeter.getLevel(),
    }),

    async stop() {
      if (mediaRecorder.state !== 'inactive') {
        await new Promise((resolve) => {
          mediaRecorder.onstop = resolve;
          mediaRecorder.stop();
        });
      }
      await pendingWrite;
      stopTracks();
      await levelMeter.close();
    },
  };
}
