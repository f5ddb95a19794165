import { findFirstReading, type Readings } from '../values/Readings';

export interface NotationOption {
  notationIndex: number;
  /** What each of the examples means in this notation. */
  readings: Readings;
}

/**
 * The notations that can explain a column. With no option each value has one meaning, with one the column's own
 * values rule the others out, and with more the user has to choose.
 */
export interface NotationOptions {
  examples: string[];
  options: NotationOption[];
}

interface NotationDetector {
  /** At least one notation must allow `text`. */
  addValue(text: string, readings: Readings): void;
  getOptions(): NotationOptions;
}

interface Example {
  text: string;
  readings: Readings;
}

/** Returns one option for each group of notations that read every example alike. */
function getDistinctOptions(notationIndexes: number[], examples: Example[]): NotationOption[] {
  return notationIndexes
    .map((notationIndex) => ({
      notationIndex,
      readings: examples.map(({ readings }) => readings[notationIndex] ?? null),
    }))
    .filter(({ readings }) => readings.some((reading) => reading !== null))
    .filter(
      ({ readings }, index, options) => options.findIndex((other) => `${other.readings}` === `${readings}`) === index,
    );
}

export function createNotationDetector(): NotationDetector {
  const ruledOutIndexes = new Set<number>();
  /** One ambiguous value for each way in which the notations disagree. */
  const examplesByPattern = new Map<string, Example>();

  return {
    addValue(text, readings) {
      const firstReading = findFirstReading(readings);
      readings.forEach((reading, index) => reading === null && ruledOutIndexes.add(index));
      if (readings.some((reading) => reading !== null && reading !== firstReading)) {
        const pattern = readings.map((reading) => reading && readings.indexOf(reading)).join();
        examplesByPattern.set(pattern, examplesByPattern.get(pattern) ?? { text, readings });
      }
    },

    getOptions() {
      const allExamples = [...examplesByPattern.values()];
      const allIndexes = allExamples[0]?.readings.map((_, index) => index) ?? [];
      const possibleIndexes = allIndexes.filter((index) => !ruledOutIndexes.has(index));
      // A column that mixes notations rules all of them out, so the user chooses among all.
      const indexes = possibleIndexes.length > 0 ? possibleIndexes : allIndexes;

      const examples: Example[] = [];
      for (const example of allExamples) {
        if (getDistinctOptions(indexes, [...examples, example]).length > getDistinctOptions(indexes, examples).length) {
          examples.push(example);
        }
      }
      return { examples: examples.map(({ text }) => text), options: getDistinctOptions(indexes, examples) };
    },
  };
}
