import { type ReactNode, type RefObject, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { CodeEditorHandle } from '../../../services/CodeEditor';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { EditorFamily } from '../EditorFamily';
import { FailureCard } from './FailureCard';
import type { ActiveRun, QueryRunner } from './QueryRunner';
import type { CompletedRun } from './Run';
import { RunProgressCard } from './RunProgressCard';

interface RunPaneProps<Output> extends Pick<EditorFamily<Output>, 'OutputView' | 'maskSecrets'> {
  runner: QueryRunner<Output>;
  activeRun: ActiveRun | null;
  run: CompletedRun<Output> | undefined;
  isTextUnchanged: boolean;
  editorRef: RefObject<CodeEditorHandle | null>;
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

  return activeRun ? <RunProgressCard activeRun={activeRun} onCancel={() => runner.cancelRun()} /> : completedRunView;
}

const styles = StyleSheet.create({
  failure: { padding: SCREEN_MARGIN },
});
