import { useEffect, useState } from 'react';
import type { RedisString } from '../../../../modules/database-driver/src';
import { parsePattern } from '../../../engines/redis/ScanPage';

const DEBOUNCE_MS = 300;

interface PatternInput {
  text: string;
  setText: (text: string) => void;
  /** Follows `text` after a pause in typing, because each new pattern starts a scan. */
  pattern: RedisString | null;
}

export function usePattern(): PatternInput {
  const [text, setText] = useState('');
  const [pattern, setPattern] = useState<RedisString | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPattern(parsePattern(text)), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, pattern };
}
