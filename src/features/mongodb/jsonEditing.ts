import { AppError } from '../../errors/AppError';
import type { EditorLanguage, TextRange } from '../../services/CodeEditor';

export const JSON_LANGUAGE: EditorLanguage = { name: 'json', keywords: [], functionNames: [] };

/** Returns the character of `text` that a syntax error points at, and undefined for any other error. */
export function findSyntaxErrorRange(text: string, error: unknown): TextRange | undefined {
  const offset = error instanceof AppError ? error.values.offset : undefined;
  if (typeof offset !== 'number') return undefined;
  const start = Math.max(0, Math.min(offset, text.length - 1));
  return { start, end: start + 1 };
}
