const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~\u2010-\u2027\u3001-\u3003\u30fb]/;

export function splitNameWords(name: string): string[] {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .split(SPACES_AND_PUNCTUATION)
    .filter((word) => word !== '');
}

function normalizeName(name: string): string {
  return splitNameWords(name).join('');
}

/**
 * Returns for each file column the table column of the same name, ignoring case, spaces and punctuation, or null.
 * An exact match wins, and no table column is used twice.
 */
export function matchColumns(fileNames: readonly string[], tableNames: readonly string[]): (string | null)[] {
  const unusedNames = new Set(tableNames);
  const exactMatches = fileNames.map((name) => (unusedNames.delete(name) ? name : null));

  function claimSimilarName(fileName: string): string | null {
    const key = normalizeName(fileName);
    const [match, ...otherMatches] = [...unusedNames].filter((name) => normalizeName(name) === key);
    if (key === '' || match === undefined || otherMatches.length > 0) {
      return null;
    }
    unusedNames.delete(match);
    return match;
  }

  return fileNames.map((name, index) => exactMatches[index] ?? claimSimilarName(name));
}
