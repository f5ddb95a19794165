import { useEffect, useState } from 'react';
import type { RedisString } from '../../../../modules/database-driver/src';
import { parsePattern } from '../../../engines/redis/parsePattern';

const DEBOUNCE_MS = 300;

/** Follows `text` after a pause in typing, because each new pattern starts a scan. */
export function usePattern(text: string): RedisString | null {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return parsePattern(debouncedText);
}
