import type { NewColumnCategory, NewColumnType } from '../../engines/sql/import/NewTable';
import type { ColumnProfile, ValueKind } from './createColumnProfiler';

/** From the narrowest type to the widest, with the kinds of value that each holds. */
const CATEGORY_KINDS: [NewColumnCategory, ValueKind[]][] = [
  ['decimal', ['number']],
  ['float', ['number', 'exponent']],
  ['boolean', ['boolean']],
  ['date', ['date']],
  ['timestamp', ['date', 'timestamp']],
  ['time', ['time']],
];

/** Suggests the narrowest type that holds every value, with numbers read in the notation at `notationIndex`. */
export function suggestColumnType(profile: ColumnProfile, notationIndex: number | null): NewColumnType {
  const { kinds, scales } = profile;
  const scale = notationIndex === null ? Math.max(0, ...scales) : (scales[notationIndex] ?? 0);
  const [category = 'text'] =
    CATEGORY_KINDS.find(([, heldKinds]) => kinds.length > 0 && kinds.every((kind) => heldKinds.includes(kind))) ?? [];
  return {
    category: category === 'decimal' && scale === 0 ? 'integer' : category,
    scale,
    hasTimeZone: profile.offsetExample !== null,
  };
}
