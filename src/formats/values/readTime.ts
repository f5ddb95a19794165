const TIME =
  /^(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([+-]\d\d)(?::?(\d\d))?(:\d\d)?)?$/i;

/** Reads a 24-hour or AM/PM time as `HH:MM:SS`, followed by its fraction and UTC offset where it has them. */
export function readTime(text: string): string | null {
  const match = TIME.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, minute, second = '00', fraction, meridiem, utcName, offsetHour, offsetMinute, offsetSecond] =
    match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) {
    return null;
  }
  if (meridiem) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const offset = utcName || offsetHour ? `${offsetHour ?? '+00'}:${offsetMinute ?? '00'}${offsetSecond ?? ''}` : '';
  return `${String(hour).padStart(2, '0')}:${minute}:${second}${fraction ? `.${fraction}` : ''}${offset}`;
}
