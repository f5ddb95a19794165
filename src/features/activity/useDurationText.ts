import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

/** MySQL and Redis count in whole seconds, so a duration of 0 means less than a second. */
export function useDurationText(): (durationMs: number | null | undefined) => string | null {
  const { t } = useTranslation('activity');
  const { formatDuration } = useFormatters();
  return (durationMs) => {
    if (durationMs === null || durationMs === undefined) return null;
    return durationMs > 0 ? formatDuration(durationMs) : t('lessThan', { duration: formatDuration(1000) });
  };
}
