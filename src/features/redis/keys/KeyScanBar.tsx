import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyPage } from '../../../engines/redis/keys/scanKeys';
import { useFormatters } from '../../../i18n/useFormatters';
import { ScanBar } from '../scan/ScanBar';
import type { Scan } from '../scan/useScan';

export function KeyScanBar({ scan }: { scan: Scan<KeyPage> }): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const { formatCompactCount } = useFormatters();
  const { nextCursor, totalKeyCount } = scan.lastPage ?? {};
  if (scan.isComplete) return <ScanBar scan={scan} label={t('shared:loading')} fraction={null} />;
  if (!nextCursor) return <ScanBar scan={scan} label={t('scan.noProgress')} fraction={null} />;

  const scannedKeyCount = Math.min(nextCursor.scannedKeyCount, totalKeyCount ?? Infinity);
  const counts = { scanned: formatCompactCount(scannedKeyCount), total: formatCompactCount(totalKeyCount ?? 0) };
  return (
    <ScanBar
      scan={scan}
      label={t(totalKeyCount ? 'scan.progress' : 'scan.progressWithoutTotal', counts)}
      fraction={totalKeyCount ? scannedKeyCount / totalKeyCount : null}
    />
  );
}
