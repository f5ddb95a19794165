import { useEffect } from 'react';
import { announceText } from './announceText';

/** Has the screen reader speak `text` when it appears and whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
