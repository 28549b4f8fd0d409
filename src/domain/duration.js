const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Returns the whole seconds from `start` to `end`, each a `Date` or an ISO instant. Never negative. */
export function countSecondsBetween(start, end) {
  return Math.max(0, Math.floor((new Date(end) - new Date(start)) / 1000));
}

export function splitDuration(durationSec) {
  return {
    hours: Math.floor(durationSec / SECONDS_PER_HOUR),
    minutes: Math.floor((durationSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: Math.floor(durationSec % SECONDS_PER_MINUTE),
  };
}

/** Returns "3:07" or "1:03:07". */
export function formatTimer(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const padNumber = (number) => String(number).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes}:${padNumber(seconds)}`;
}
