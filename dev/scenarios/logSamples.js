import { saveActiveSession, saveMovementSession } from '../../src/database/movementRepository';
import { insertRecording } from '../../src/database/recordingRepository';
import { saveWeightEntry } from '../../src/database/weightRepository';
import { addDaysToDate, toInstant } from '../../src/domain/calendarDate';

const SAMPLE_WEIGHTS = [68.4, 67.6, 66.8, 65.5, 64.9, 64.1, 63.8].map((kg, index) => ({
  dayOffset: -14 * index,
  kg,
}));

const SAMPLE_SESSIONS = [
  { dayOffset: -1, time: '21:10', durationSec: 845, count: 9 },
  { dayOffset: -1, time: '13:30', durationSec: 612, count: 5 },
  { dayOffset: -3, time: '20:45', durationSec: 1210, count: 7 },
  { dayOffset: -6, time: '22:05', durationSec: 930, count: 4 },
];

const BENCHMARK_DAY_COUNT = 140;

function seedWeights({ database, random, today }, samples) {
  database.runInTransaction(() => {
    for (const { dayOffset, kg } of samples) {
      saveWeightEntry(database, { id: random.createUuid(), date: addDaysToDate(today, dayOffset), kg });
    }
  });
}

function seedMovementSessions({ database, random, today }, samples) {
  database.runInTransaction(() => {
    for (const { dayOffset, time, ...fields } of samples) {
      const startedAt = toInstant(addDaysToDate(today, dayOffset), time);
      saveMovementSession(database, { id: random.createUuid(), startedAt, ...fields });
    }
  });
}

export function seedLogs(context) {
  seedWeights(context, SAMPLE_WEIGHTS);
  seedMovementSessions(context, SAMPLE_SESSIONS);
}

/** Adds a movement session that was left running yesterday, and a recording whose file is missing. */
export function seedInterruptedLogs({ database, random, today }) {
  const getInstant = (time) => toInstant(addDaysToDate(today, -1), time);
  const [startedAt, ...tapTimes] = ['21:00', '21:02', '21:05', '21:11'].map(getInstant);
  saveActiveSession(database, { startedAt, tapTimes });
  insertRecording(database, {
    id: random.createUuid(),
    name: 'Schlaflied',
    speaker: 'Oma',
    fileName: 'missing.aac',
    durationSec: 94,
    createdAt: getInstant('19:30'),
  });
}

/** Adds `entryCount` weights, spread over the last 140 days. */
export function seedManyWeights(context, entryCount) {
  const samples = Array.from({ length: entryCount }, (_, index) => ({
    dayOffset: -Math.floor((index * BENCHMARK_DAY_COUNT) / entryCount),
    kg: (684 - Math.floor((index * 60) / entryCount) + (index % 4)) / 10,
  }));
  seedWeights(context, samples);
}

/** Adds `sessionCount` movement sessions, spread over the 140 days before today. */
export function seedManyMovementSessions(context, sessionCount) {
  const samples = Array.from({ length: sessionCount }, (_, index) => ({
    dayOffset: -1 - Math.floor((index * BENCHMARK_DAY_COUNT) / sessionCount),
    time: `${10 + (index % 12)}:${10 + (index % 50)}`,
    durationSec: 300 + (index % 900),
    count: 1 + (index % 12),
  }));
  seedMovementSessions(context, samples);
}
