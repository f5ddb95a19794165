import type { ColumnType } from '../../../engines/sql/catalog/Catalog';
import { isNumericCategory } from '../../../engines/sql/catalog/catalogLookup';
import type { ColumnProfile } from '../../../formats/columns/createColumnProfiler';
import type { NotationOptions } from '../../../formats/columns/createNotationDetector';
import { isUtcTimestamp, OFFSET_HANDLINGS, removeUtcOffset } from '../../../formats/values/utcOffsets';
import type { ColumnChoice, ColumnPlan, ColumnQuestion } from './ColumnPlan';

type TargetType = Pick<ColumnType, 'category' | 'hasTimeZone'>;

/** Returns the only possible notation, or the user's choice among several. */
export function resolveNotationIndex({ options }: NotationOptions, chosenIndex: number | undefined): number | null {
  return (
    options.find(({ notationIndex }) => options.length === 1 || notationIndex === chosenIndex)?.notationIndex ?? null
  );
}

function listOffsetQuestions(
  { offsetExample }: ColumnProfile,
  type: TargetType,
  choice: ColumnChoice,
): ColumnQuestion[] {
  if (type.category !== 'timestamp' || type.hasTimeZone || !offsetExample || isUtcTimestamp(offsetExample)) return [];
  const answers = OFFSET_HANDLINGS.map((offsetHandling) => ({
    choice: { offsetHandling },
    readings: [removeUtcOffset(offsetExample, offsetHandling)],
    isChosen: offsetHandling === choice.offsetHandling,
  }));
  return [{ kind: 'offset', examples: [offsetExample], answers }];
}

/** Decides how a file column is read into a column of `type`, and asks wherever its values allow several readings. */
export function planNotation(
  profile: ColumnProfile,
  type: TargetType | undefined,
  choice: ColumnChoice,
): Pick<ColumnPlan, 'notation' | 'questions'> {
  const isDate = type?.category === 'date' || type?.category === 'timestamp';
  if (!type || !(isDate || isNumericCategory(type.category))) {
    return { notation: { notationIndex: null, offsetHandling: null }, questions: [] };
  }

  const kind = isDate ? 'date' : 'number';
  const notations = profile[`${kind}Notations`];
  const notationIndex = resolveNotationIndex(notations, choice[`${kind}NotationIndex`]);
  const answers = notations.options.map((option) => ({
    choice: { [`${kind}NotationIndex`]: option.notationIndex },
    readings: option.readings,
    isChosen: option.notationIndex === notationIndex,
  }));
  const notationQuestions: ColumnQuestion[] =
    answers.length > 1 ? [{ kind, examples: notations.examples, answers }] : [];
  return {
    notation: { notationIndex, offsetHandling: choice.offsetHandling ?? null },
    questions: [...notationQuestions, ...listOffsetQuestions(profile, type, choice)],
  };
}
