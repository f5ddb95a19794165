import { type ReactNode, type RefObject, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import type { CodeEditorHandle } from '../../../services/CodeEditor';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { EditorFamily } from '../EditorFamily';
import { FailureCard } from './FailureCard';
import type { ActiveRun, QueryRunner } from './QueryRunner';
import type { CompletedRun } from './Run';
import { useElapsedTime } from './useElapsedTime';

interface RunPaneProps<Output> extends Pick<EditorFamily<Output>, 'OutputView' | 'maskSecrets'> {
  runner: QueryRunner<Output>;
  activeRun: ActiveRun | null;
  run: CompletedRun<Output> | undefined;
  isTextUnchanged: boolean;
  editorRef: RefObject<CodeEditorHandle | null>;
}

function RunProgressCard({ startedAt, progress }: ActiveRun): ReactNode {
  const { t } = useTranslation('editor');
  const { formatElapsedTime } = useFormatters();
  const elapsedMs = useElapsedTime(startedAt);
  const scriptProgress = progress && progress.statementCount > 1 ? progress : null;
  const title = scriptProgress ? t('run.progress', { ...scriptProgress }) : t('run.running');
  return (
    <Card isPadded style={styles.progressCard}>
      <View style={styles.progressHeading}>
        <Text variant="bodyStrong" style={styles.progressTitle}>
          {title}
        </Text>
        <Text role="timer" variant="mono" color="textMuted">
          {formatElapsedTime(elapsedMs)}
        </Text>
      </View>
      <ProgressBar
        label={title}
        fraction={scriptProgress && (scriptProgress.statementNumber - 1) / scriptProgress.statementCount}
      />
    </Card>
  );
}

export function RunPane<Output>(props: RunPaneProps<Output>): ReactNode {
  const { runner, activeRun, run, isTextUnchanged, editorRef, OutputView, maskSecrets } = props;

  // Typing re-renders the editor tab, and must not re-render a grid or chart of thousands of rows.
  const completedRunView = useMemo(() => {
    if (!run) return null;
    const goToIndex = (index: number): void => editorRef.current?.executeCommand({ type: 'setCursor', index });
    const failureCard = run.failure ? (
      <FailureCard
        failure={run.failure}
        source={run.source}
        maskSecrets={maskSecrets}
        onGoToIndex={isTextUnchanged ? goToIndex : undefined}
      />
    ) : null;
    if (run.output === undefined) return <ScrollView contentContainerStyle={styles.failure}>{failureCard}</ScrollView>;
    return <OutputView key={run.id} output={run.output} run={run} runner={runner} failureCard={failureCard} />;
  }, [run, runner, isTextUnchanged, editorRef, OutputView, maskSecrets]);

  return activeRun ? <RunProgressCard {...activeRun} /> : completedRunView;
}

const styles = StyleSheet.create({
  progressCard: { margin: SCREEN_MARGIN, gap: 12 },
  progressHeading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  progressTitle: { flex: 1 },
  failure: { padding: SCREEN_MARGIN },
});
