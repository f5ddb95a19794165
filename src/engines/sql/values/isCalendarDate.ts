const DATE_PATTERN = /^(\d{4,7})-(\d\d)-(\d\d)$/;

export function isCalendarDate(text: string, isBc = false): boolean {
  const [eraYear = 0, month = 0, day = 0] = DATE_PATTERN.exec(text)?.slice(1).map(Number) ?? [];
  // 1 BC is the year 0, and so a leap year.
  const year = isBc ? eraYear - 1 : eraYear;
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const dayCount = [31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1] ?? 0;
  return day >= 1 && day <= dayCount;
}
