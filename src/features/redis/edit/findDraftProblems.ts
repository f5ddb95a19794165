import { isStreamFieldsText } from '../../../engines/redis/collections/streamFields';
import { hasUnknownEscape } from '../../../engines/redis/redisStrings';
import { isExactAsFloat, parseDecimal } from '../../../engines/sql/values/decimals';
import type { DraftContent } from './draftText';

export type DraftField = 'keyText' | 'labelText' | 'valueText' | 'ttlText';
type Problem = 'required' | 'escape' | 'score' | 'scoreRounded' | 'streamFields' | 'ttl';
export type DraftProblems = Partial<Record<DraftField, Problem>>;

/** Zero is refused, because it would delete the key at once. */
export function isTtlText(text: string): boolean {
  return /^[1-9]\d{0,8}$/.test(text);
}

function findLabelProblem({ type, labelText }: DraftContent): Problem | undefined {
  if (type === 'hash' && labelText === '') return 'required';
  if (type !== 'zset' || /^[+-]?inf$/.test(labelText.trim())) return undefined;
  const score = parseDecimal(labelText.trim());
  if (!score) return 'score';
  return isExactAsFloat(score, 64) ? undefined : 'scoreRounded';
}

function findValueProblem({ type, valueText, isEscaped }: DraftContent): Problem | undefined {
  if (type === 'stream') return isStreamFieldsText(valueText) ? undefined : 'streamFields';
  return isEscaped && hasUnknownEscape(valueText) ? 'escape' : undefined;
}

export function findDraftProblems(draft: DraftContent): DraftProblems {
  return {
    keyText: draft.keyText === '' ? 'required' : undefined,
    labelText: findLabelProblem(draft),
    valueText: findValueProblem(draft),
    ttlText: draft.ttlText === '' || isTtlText(draft.ttlText) ? undefined : 'ttl',
  };
}
