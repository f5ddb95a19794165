import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { ActiveRun } from './QueryRunner';
import { useElapsedTime } from './useElapsedTime';

/** Cancel is here and not in place of Run, where a double tap would hit it and abort an open transaction. */
export function RunProgressCard({ activeRun, onCancel }: { activeRun: ActiveRun; onCancel(): void }): ReactNode {
  const { t } = useTranslation(['editor', 'shared']);
  const { formatElapsedTime } = useFormatters();
  const elapsedMs = useElapsedTime(activeRun.startedAt);
  const { statementNumber, lastStatementNumber, statementCount } = useStore(activeRun.progress);
  const isScript = statementCount > 1;
  const progressKey = lastStatementNumber > statementNumber ? 'run.batchProgress' : 'run.progress';
  const title = isScript ? t(progressKey, { statementNumber, lastStatementNumber, statementCount }) : t('run.running');
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text role="timer" variant="mono" color="textMuted">
            {formatElapsedTime(elapsedMs)}
          </Text>
        </View>
        <Button size="small" variant="danger" label={t('shared:cancel')} onPress={onCancel} />
      </View>
      <ProgressBar label={title} fraction={isScript ? (statementNumber - 1) / statementCount : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: SCREEN_MARGIN, gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
});
