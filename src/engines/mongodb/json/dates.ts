const DATE_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:\.(\d{1,3}))?)?(Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)?)?$/;

/** Returns ISO 8601 text in UTC, or undefined outside the years 0 to 9999. */
export function formatIsoDate(epochMs: number): string | undefined {
  const date = new Date(epochMs);
  const year = date.getUTCFullYear();
  return year >= 0 && year <= 9999 ? date.toISOString().replace('.000Z', 'Z') : undefined;
}

/** Returns milliseconds since the epoch. Text without an offset is in UTC. */
export function parseIsoDate(text: string): number | undefined {
  const match = DATE_PATTERN.exec(text);
  if (!match) return undefined;
  const [, date, time = '00:00', seconds = '00', fraction = '', offset = 'Z'] = match;
  const localText = `${date}T${time}:${seconds}.${fraction.padEnd(3, '0')}`;
  // Date accepts February 30 as a day in March.
  const isValid = new Date(`${localText}Z`).toJSON() === `${localText}Z`;
  return isValid ? Date.parse(localText + offset) : undefined;
}
