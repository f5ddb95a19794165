import type { RedisString } from '../../../../modules/database-driver/src';
import { isInputSafeText } from '../../../encoding/isInputSafeText';
import type { Entry } from '../../../engines/redis/collections/Collection';
import { isStreamFieldsText } from '../../../engines/redis/collections/streamFields';
import {
  escapeString,
  formatName,
  hasUnknownEscape,
  parseName,
  unescapeString,
} from '../../../engines/redis/redisStrings';
import { isExactAsFloat, parseDecimal } from '../../../engines/sql/values/decimals';
import type { RedisDraft } from '../../../storage/createRedisDraftStore';

export type DraftField = 'keyText' | 'labelText' | 'valueText' | 'ttlText';
type Problem = 'required' | 'escape' | 'score' | 'scoreRounded' | 'streamFields' | 'ttl';
export type DraftProblems = Partial<Record<DraftField, Problem>>;

type EntryText = Pick<RedisDraft, 'labelText' | 'valueText' | 'isEscaped'>;
export type DraftContent = Omit<RedisDraft, 'id' | 'profileId' | 'databaseIndex'>;

export const NEW_KEY_CONTENT: DraftContent = {
  type: 'string',
  isNewKey: true,
  original: null,
  keyText: '',
  labelText: '',
  valueText: '',
  isEscaped: false,
  ttlText: '',
};

function isPlainText(value: RedisString): value is string {
  return typeof value === 'string' && isInputSafeText(value);
}

export function formatEntry({ label, value }: Entry): EntryText {
  const valueText = isPlainText(value) ? value : escapeString(value);
  return { labelText: formatName(label), valueText, isEscaped: !isPlainText(value) };
}

export function parseEntry({ type, labelText, valueText, isEscaped }: DraftContent): Entry {
  return {
    label: type === 'zset' ? labelText.trim() : parseName(labelText),
    value: isEscaped && type !== 'stream' ? unescapeString(valueText) : valueText,
  };
}

/** Returns the same bytes with escapes turned on or off, or null when they cannot be written without escapes. */
export function getToggledValueText({ valueText, isEscaped }: EntryText): string | null {
  if (!isEscaped) return escapeString(valueText);
  const value = unescapeString(valueText);
  return isPlainText(value) && !hasUnknownEscape(valueText) ? value : null;
}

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
