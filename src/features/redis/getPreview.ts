import type { RedisString } from '../../../modules/database-driver/src';
import { truncateText } from '../../encoding/truncateText';
import { formatName } from '../../engines/redis/redisStrings';

const MAX_PREVIEW_LENGTH = 240;

/** Returns one line for display only. Its cost does not depend on the size of `value`. */
export function getPreview(value: RedisString): string {
  const prefixLength = 2 * MAX_PREVIEW_LENGTH;
  const prefix =
    typeof value === 'string' ? truncateText(value, prefixLength) : { bytes: value.bytes.slice(0, prefixLength) };
  return truncateText(formatName(prefix), MAX_PREVIEW_LENGTH);
}
