import { groupBy } from '../../engines/sql/catalog/groupBy';
import { splitNameWords } from './splitNameWords';

const DATE_SUFFIX = /(?:_at|_on|At|On)$/;

function normalizeName(name: string): string {
  return splitNameWords(name).join('');
}

/**
 * Returns for each file column the table column of the same name, ignoring case, spaces and punctuation, or null.
 * An exact match wins, and no table column is used twice. `Created` also matches `created_at` and `created_on`.
 */
export function matchColumns(fileNames: readonly string[], tableNames: readonly string[]): (string | null)[] {
  const namesByKey = groupBy([...tableNames], normalizeName);
  const namesByStem = groupBy([...tableNames], (name) => normalizeName(name.replace(DATE_SUFFIX, '')));
  const unusedNames = new Set(tableNames);

  function claimSimilarName(fileName: string, candidates: Map<string, string[]>): string | null {
    const key = normalizeName(fileName);
    const [match, ...otherMatches] = candidates.get(key)?.filter((name) => unusedNames.has(name)) ?? [];
    if (key === '' || match === undefined || otherMatches.length > 0) {
      return null;
    }
    unusedNames.delete(match);
    return match;
  }

  const exactMatches = fileNames.map((name) => (unusedNames.delete(name) ? name : null));
  const similarMatches = fileNames.map((name, index) => exactMatches[index] ?? claimSimilarName(name, namesByKey));
  return fileNames.map((name, index) => similarMatches[index] ?? claimSimilarName(name, namesByStem));
}
