import type { RedisString } from '../../../../modules/database-driver/src';
import { isInputSafeText } from '../../../encoding/isInputSafeText';
import type { Entry } from '../../../engines/redis/collections/Collection';
import {
  escapeString,
  formatName,
  hasUnknownEscape,
  parseName,
  unescapeString,
} from '../../../engines/redis/redisStrings';
import type { RedisDraft } from '../../../storage/createRedisDraftStore';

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
