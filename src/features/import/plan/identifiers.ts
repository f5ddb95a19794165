import { encodeUtf8 } from '../../../encoding/bytes';
import { splitNameWords } from '../../../formats/columns/splitNameWords';

/** PostgreSQL cuts a longer name without an error, and MySQL refuses one over 64 characters. */
const MAX_NAME_BYTE_COUNT = 63;
/** Room for the number that makes a repeated name unique. */
const SUFFIX_BYTE_COUNT = 5;

type NameProblem = 'missing' | 'tooLong' | 'taken';

/** Turns a header or a file name into a lowercase name with underscores. It is empty when no letter is left. */
export function suggestIdentifier(text: string): string {
  const words = splitNameWords(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const characters = Array.from(words.join('_')).slice(0, MAX_NAME_BYTE_COUNT);
  while (encodeUtf8(characters.join('')).length > MAX_NAME_BYTE_COUNT - SUFFIX_BYTE_COUNT) characters.pop();
  return characters.join('');
}

export function findNameProblem(name: string, otherNames: string[]): NameProblem | null {
  if (name === '') return 'missing';
  if (encodeUtf8(name).length > MAX_NAME_BYTE_COUNT) return 'tooLong';
  return otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase()) ? 'taken' : null;
}
