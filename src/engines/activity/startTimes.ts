/** MySQL and Redis give a start time only as the difference of two whole numbers of seconds, which varies by one. */
export const START_TIME_TOLERANCE_SECONDS = 1;

const MIN_DISTINCT_AGE_MS = 3000;

/** Whether anything that starts from now on has a start time outside the tolerance of what is `ageMs` old. */
export function hasDistinctStartTime(ageMs: number | null | undefined): boolean {
  return (ageMs ?? 0) >= MIN_DISTINCT_AGE_MS;
}
