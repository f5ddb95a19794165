import type { TFunction } from 'i18next';
import type { Language } from '../storage/createSettingsStore';
import type { Locale } from './resolveLocale';

/** Formats for the interface. Database values never pass through them. */
export interface Formatters {
  /** `1,204` */
  formatCount: (count: number | bigint) => string;
  /** `1.2M` */
  formatCompactCount: (count: number) => string;
  /** `1,234.57` */
  formatDecimal: (value: number, maximumFractionDigits?: number) => string;
  /** `45%` for 0.45 */
  formatPercentage: (fraction: number) => string;
  /** `96 KB`, in units of 1,024 */
  formatByteCount: (byteCount: number) => string;
  /** `18 ms`, `1.2 s`, `14 min`, `3 h`, `2 d` */
  formatDuration: (durationMs: number) => string;
  /** `0:42`, `1:02:03` */
  formatElapsedTime: (durationMs: number) => string;
  formatDate: (date: Date | number | string) => string;
  formatDateTime: (date: Date | number | string) => string;
}

/** Units in ascending order of size, beginning with the base unit. */
type UnitScale<Name> = readonly [readonly [1, Name], ...(readonly [size: number, name: Name])[]];

/** Hermes has no compact notation on iOS. */
// prettier-ignore
const COMPACT_SUFFIXES: Record<Language, UnitScale<string>> = {
  en: [[1, ''], [1e3, 'K'], [1e6, 'M'], [1e9, 'B'], [1e12, 'T']],
  es: [[1, ''], [1e3, '\u00A0mil'], [1e6, '\u00A0M'], [1e9, '\u00A0mil\u00A0M'], [1e12, '\u00A0B']],
  fr: [[1, ''], [1e3, '\u00A0k'], [1e6, '\u00A0M'], [1e9, '\u00A0Md'], [1e12, '\u00A0Bn']],
  de: [[1, ''], [1e3, '\u00A0Tsd.'], [1e6, '\u00A0Mio.'], [1e9, '\u00A0Mrd.'], [1e12, '\u00A0Bio.']],
  ru: [[1, ''], [1e3, '\u00A0тыс.'], [1e6, '\u00A0млн'], [1e9, '\u00A0млрд'], [1e12, '\u00A0трлн']],
  ja: [[1, ''], [1e4, '万'], [1e8, '億'], [1e12, '兆']],
  'zh-Hans': [[1, ''], [1e4, '万'], [1e8, '亿'], [1e12, '万亿']],
};

const NO_BREAK_SPACE = '\u00A0';

const BYTE_UNITS = [
  [1, 'bytes'],
  [2 ** 10, 'kilobytes'],
  [2 ** 20, 'megabytes'],
  [2 ** 30, 'gigabytes'],
  [2 ** 40, 'terabytes'],
] as const;

const DURATION_UNITS = [
  [1, 'milliseconds'],
  [1000, 'seconds'],
  [60_000, 'minutes'],
  [3_600_000, 'hours'],
  [86_400_000, 'days'],
] as const;

/** Keeps one decimal below 10 and none above. */
function roundForDisplay(value: number): number {
  return Math.abs(value) < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Compares the rounded amount with the next unit, so 999,999 becomes 1M and not 1,000K. */
function convertToLargestUnit<Name>(value: number, scale: UnitScale<Name>): { amount: number; unitName: Name } {
  let [unitSize, unitName]: readonly [number, Name] = scale[0];
  for (const [size, name] of scale) {
    if (roundForDisplay(Math.abs(value) / unitSize) * unitSize >= size) [unitSize, unitName] = [size, name];
  }
  return { amount: roundForDisplay(value / unitSize), unitName };
}

function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function createFormatters({ language, formatTag }: Locale, t: TFunction): Formatters {
  // Constructing a format crosses into the platform on Hermes, and costs far more than using it.
  const numberFormats = new Map<number, Intl.NumberFormat>();
  const percentageFormat = new Intl.NumberFormat(formatTag, { style: 'percent' });
  const dateFields = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const dateFormat = new Intl.DateTimeFormat(formatTag, dateFields);
  const dateTimeFormat = new Intl.DateTimeFormat(formatTag, { ...dateFields, hour: 'numeric', minute: '2-digit' });

  function formatDecimal(value: number, maximumFractionDigits = 2): string {
    const format =
      numberFormats.get(maximumFractionDigits) ?? new Intl.NumberFormat(formatTag, { maximumFractionDigits });
    numberFormats.set(maximumFractionDigits, format);
    return format.format(value);
  }

  function formatQuantity(value: number, scale: typeof BYTE_UNITS | typeof DURATION_UNITS): string {
    const { amount, unitName } = convertToLargestUnit<(typeof scale)[number][1]>(value, scale);
    return t(`units.${unitName}`, { value: formatDecimal(amount) }).replace(' ', NO_BREAK_SPACE);
  }

  return {
    formatCount: (count) => formatDecimal(Number(count), 0),
    formatCompactCount(count) {
      const { amount, unitName } = convertToLargestUnit(count, COMPACT_SUFFIXES[language]);
      return formatDecimal(amount) + unitName;
    },
    formatDecimal,
    formatPercentage: (fraction) => percentageFormat.format(fraction),
    formatByteCount: (byteCount) => formatQuantity(byteCount, BYTE_UNITS),
    formatDuration: (durationMs) => formatQuantity(durationMs, DURATION_UNITS),
    formatElapsedTime,
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatDateTime: (date) => dateTimeFormat.format(new Date(date)),
  };
}
