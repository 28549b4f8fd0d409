// An active session is `{ startedAt, tapTimes }`, all ISO instants. Its duration follows from them alone.
import { toDateString } from './calendarDate';
import { countSecondsBetween } from './duration';

const IDLE_THRESHOLD_SEC = 30 * 60;

/** Returns whether the last tap is so long ago that the user may have forgotten to finish. */
export function isSessionIdle({ tapTimes }, now) {
  return tapTimes.length > 0 && countSecondsBetween(tapTimes.at(-1), now) >= IDLE_THRESHOLD_SEC;
}

export function toFinishedSession({ startedAt, tapTimes }, finishedAt) {
  return { startedAt, durationSec: countSecondsBetween(startedAt, finishedAt), count: tapTimes.length };
}

/** Returns `{ date, sessions }` for each local start date, in the order of the sorted `sessions`. */
export function groupSessionsByDate(sessions) {
  const groups = [];
  for (const session of sessions) {
    const date = toDateString(session.startedAt);
    if (groups.at(-1)?.date !== date) groups.push({ date, sessions: [] });
    groups.at(-1).sessions.push(session);
  }
  return groups;
}
