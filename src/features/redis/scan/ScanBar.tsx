import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useIsSlow } from '../../../ui/useIsSlow';
import type { IdentifiedPage, Scan } from './useScan';

interface ScanBarProps {
  scan: Scan<IdentifiedPage>;
  label: string;
  /** Null when the progress is unknown. */
  fraction: number | null;
  continueLabel?: string;
}

/** Shows the progress of a scan that is slow or unfinished, with Stop or Scan more. */
export function ScanBar({ scan, label, fraction, continueLabel }: ScanBarProps): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const { isScanning, isComplete, lastPage, error } = scan;
  const isSlow = useIsSlow(isScanning);
  const isUnfinished = lastPage ? !isComplete : !isScanning && error === null;
  if (!isSlow && !isUnfinished) return null;

  return (
    <ActionBar direction="row">
      <View style={styles.progress}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {(isScanning || fraction !== null) && <ProgressBar label={label} fraction={fraction} />}
      </View>
      {isScanning ? (
        <Button label={t('shared:stop')} variant="secondary" size="small" onPress={scan.stopScan} />
      ) : (
        <Button label={continueLabel ?? t('scan.more')} variant="soft" size="small" onPress={scan.continueScan} />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexBasis: 140, gap: 6 },
});
