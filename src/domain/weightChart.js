import { toLocalDateTime } from './calendarDate';

const MAX_POINT_COUNT = 60;
/** Without a margin, a change of a few hundred grams would fill the chart's height. */
const AXIS_MARGIN_KG = 1;

function getExtremeEntries(entries) {
  const lowest = entries.reduce((result, entry) => (entry.kg < result.kg ? entry : result));
  const highest = entries.reduce((result, entry) => (entry.kg > result.kg ? entry : result));
  return entries.filter((entry) => entry === lowest || entry === highest);
}

/** Keeps both ends and the lowest and highest entry of each bucket, so that the line keeps its outline. */
function downsampleEntries(entries) {
  if (entries.length <= MAX_POINT_COUNT) return entries;
  const innerEntries = entries.slice(1, -1);
  const bucketSize = Math.ceil(innerEntries.length / (MAX_POINT_COUNT / 2 - 1));
  const buckets = Array.from({ length: Math.ceil(innerEntries.length / bucketSize) }, (_, index) =>
    innerEntries.slice(index * bucketSize, (index + 1) * bucketSize),
  );
  return [entries[0], ...buckets.flatMap(getExtremeEntries), entries.at(-1)];
}

/** Returns at most `MAX_POINT_COUNT` of the newest-first `entries`, oldest first, each with a `Date` as `time`. */
export function createChartPoints(entries) {
  return downsampleEntries(entries)
    .map((entry) => ({ ...entry, time: toLocalDateTime(entry.date) }))
    .reverse();
}

/** Returns the `{ min, max }` of the weight axis in whole kilograms. It is never empty. */
export function getWeightAxisRange(points) {
  const weights = points.map((point) => point.kg);
  return {
    min: Math.floor(Math.min(...weights) - AXIS_MARGIN_KG),
    max: Math.ceil(Math.max(...weights) + AXIS_MARGIN_KG),
  };
}

/** Returns the indexes of the points to label: both ends, and others `minGapRatio` of the time axis apart. */
export function getLabelledIndexes(points, minGapRatio) {
  const lastIndex = points.length - 1;
  const minGapMs = (points[lastIndex].time - points[0].time) * minGapRatio;
  if (minGapMs === 0) return [0];

  const indexes = [0];
  points.forEach(({ time }, index) => {
    const gapMs = Math.min(time - points[indexes.at(-1)].time, points[lastIndex].time - time);
    if (gapMs >= minGapMs) indexes.push(index);
  });
  return [...indexes, lastIndex];
}
