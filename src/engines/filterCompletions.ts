import type { Completion } from './Completion';

const MAX_COMPLETION_COUNT = 24;

/** Returns the candidates that start with `prefix`, then those with a later word that does, without duplicates. */
export function filterCompletions(candidates: Completion[], prefix: string): Completion[] {
  const lowercasePrefix = prefix.toLowerCase();
  const startMatches = candidates.filter(({ label }) => label.toLowerCase().startsWith(lowercasePrefix));
  const wordMatches = candidates.filter(({ label }) => label.toLowerCase().includes(`_${lowercasePrefix}`));

  const completionsByText = new Map<string, Completion>();
  for (const completion of [...startMatches, ...wordMatches]) {
    if (!completionsByText.has(completion.insertText)) completionsByText.set(completion.insertText, completion);
  }
  return Array.from(completionsByText.values()).slice(0, MAX_COMPLETION_COUNT);
}
