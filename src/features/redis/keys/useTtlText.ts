import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';

const SECOND_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Counts down, and renders again only when the text changes. `shortText` is undefined without an expiry. */
export function useTtlText(expiresAt: number | null): { shortText?: string; fullText: string } {
  const { t } = useTranslation('redis');
  const { formatDuration } = useFormatters();
  const duration = useSyncExternalStore(subscribeToClock, () => {
    const secondCount = Math.ceil(((expiresAt ?? 0) - Date.now()) / SECOND_MS);
    return secondCount > 0 ? formatDuration(secondCount * SECOND_MS) : null;
  });
  if (expiresAt === null) return { fullText: t('ttl.none') };
  if (duration === null) return { shortText: t('ttl.expired'), fullText: t('ttl.expired') };
  return { shortText: duration, fullText: t('ttl.remaining', { duration }) };
}
