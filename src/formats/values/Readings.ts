/**
 * What a text means in each notation of its kind, in canonical form, and null where the notation does not allow it.
 * A notation is identified by its index. The array is empty when no notation allows the text, and has one
 * element when the text does not depend on the notation.
 */
export type Readings = readonly (string | null)[];

function isReading(reading: string | null): reading is string {
  return reading !== null;
}

/** Returns the reading in the first notation that allows the text, or null. */
export function findFirstReading(readings: Readings): string | null {
  return readings.find(isReading) ?? null;
}

/** Returns the reading in the column's notation. Without one, the text must have exactly one meaning. */
export function selectReading(readings: Readings, notationIndex: number | null): string | null {
  if (readings.length <= 1) {
    return readings[0] ?? null;
  }
  if (notationIndex !== null) {
    return readings[notationIndex] ?? null;
  }
  const firstReading = findFirstReading(readings);
  return readings.every((reading) => reading === null || reading === firstReading) ? firstReading : null;
}
