import type { RunSource } from '../../../src/features/query-editor/run/Run';

/** Returns the source of a run that covers all of `text`. */
export function createRunSource(text: string): RunSource {
  return { documentId: 'test', documentText: text, range: { start: 0, end: text.length } };
}
