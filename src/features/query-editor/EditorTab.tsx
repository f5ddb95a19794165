import CircleStop from 'lucide-react-native/icons/circle-stop';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { CodeEditorHandle, TextRange } from '../../services/CodeEditor';
import { IconButton } from '../../ui/IconButton';
import { useConfirm } from '../../ui/useConfirm';
import { useHandover } from '../workspace/useHandover';
import { useLeaveGuard } from '../workspace/useLeaveGuard';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../workspace/WorkspaceScreenFrame';
import type { EditorFamily } from './EditorFamily';
import { LibraryActions } from './library/LibraryActions';
import type { QueryRunner } from './run/QueryRunner';
import { type CompletedRun, getDocumentRange, type RunPreparer } from './run/Run';
import { RunPane } from './run/RunPane';
import { RunToolbar } from './run/RunToolbar';
import { useRunActions } from './run/useRunActions';
import { EditActions } from './typing/EditActions';
import { EditorSurface } from './typing/EditorSurface';
import { KeyBars } from './typing/KeyBars';
import { QueryTabBar } from './typing/QueryTabBar';
import { useQueryTabs } from './typing/useQueryTabs';
import { useTypingLayout } from './typing/useTypingLayout';

interface EditorTabProps<Output> {
  title: string;
  family: EditorFamily<Output>;
  runner: QueryRunner<Output>;
  /** Blocks Run, such as while a Begin is on its way to the server. */
  isRunDisabled?: boolean;
  banner?: ReactNode;
  /** A control at the start of the toolbar. */
  toolbarControl?: ReactNode;
  /** A second action, which applies to the selection or the statement at the cursor. */
  statementAction?: { label: string; prepareRun: RunPreparer<Output> };
}

function getErrorRange({ source, failure }: CompletedRun<unknown>): TextRange | null {
  const range = failure?.errorRange ?? (hasErrorCode(failure?.error, 'server') ? failure?.statementRange : undefined);
  return range ? getDocumentRange(source, range) : null;
}

/** The editor screen of every engine: query tabs, typing aids, Run, results, history and saved queries. */
export function EditorTab<Output>(props: EditorTabProps<Output>): ReactNode {
  const { title, family, runner, isRunDisabled = false, banner, toolbarControl, statementAction } = props;
  const { t } = useTranslation('editor');
  const confirm = useConfirm();
  const { profile, editorText } = useWorkspace();
  const editorRef = useRef<CodeEditorHandle>(null);
  const layout = useTypingLayout(editorRef);
  const tabs = useQueryTabs(profile.id, family.maskSecrets);
  const { document } = tabs;
  const { runText, runOnStatement } = useRunActions(runner, family, document);
  const { isBusy, activeRun, completedRuns } = useStore(runner.state);

  const run = completedRuns[document.id];
  const isTextUnchanged = run?.source.documentText === document.text;
  const errorRange = useMemo(() => (run && isTextUnchanged ? getErrorRange(run) : null), [run, isTextUnchanged]);
  const isRunVisible = (activeRun !== null || run !== undefined) && layout.hasRoomForResults;
  const isEditorHidden = isRunVisible && layout.isResultExpanded;
  const canRun = !isRunDisabled && !isBusy && /\S/.test(document.text);

  function confirmLeave(): Promise<boolean> {
    const texts = { title: t('run.leaveTitle'), message: t('run.leaveMessage'), confirmLabel: t('run.leave') };
    return confirm({ ...texts, icon: CircleStop, isDestructive: true });
  }

  function releaseDocument(documentId: string): void {
    runner.discardRun(documentId);
    editorRef.current?.executeCommand({ type: 'close', documentId });
  }

  useHandover(editorText, tabs.openText);
  useLeaveGuard(activeRun ? confirmLeave : null);

  return (
    <WorkspaceScreenFrame
      title={title}
      offlineDetail={t('offlineDetail')}
      actions={<LibraryActions support={family} currentText={document.text} onOpenText={tabs.openText} />}
    >
      {banner}
      <View style={styles.fill} onLayout={layout.handleLayout}>
        {layout.hasTabBar && (
          <QueryTabBar tabs={tabs} onTabClosed={releaseDocument}>
            {!isEditorHidden && (
              <EditActions document={document} editorRef={editorRef} formatText={family.formatText} />
            )}
            {isRunVisible && (
              <IconButton
                icon={isEditorHidden ? Minimize2 : Maximize2}
                iconSize={18}
                label={t(isEditorHidden ? 'result.collapse' : 'result.expand')}
                onPress={layout.toggleResultExpansion}
              />
            )}
          </QueryTabBar>
        )}
        <EditorSurface
          ref={editorRef}
          support={family}
          document={document}
          errorRange={errorRange}
          isCompact={isRunVisible}
          isHidden={isEditorHidden}
          onChange={tabs.applyChange}
          onFocus={layout.startTyping}
          onRunShortcut={({ isShiftPressed }) => canRun && runText(isShiftPressed ? 'statement' : 'document')}
          onSelectTemplate={tabs.openText}
        />
        {!isEditorHidden && (
          <RunToolbar
            document={document}
            canRunStatement={family.findStatementRange !== undefined}
            secondStatementPattern={family.secondStatementPattern}
            isDisabled={!canRun}
            leading={toolbarControl}
            secondaryAction={
              statementAction && {
                label: statementAction.label,
                onPress: () => runOnStatement(statementAction.prepareRun),
              }
            }
            onRun={runText}
            onBeforePress={layout.makeRoomForResult}
          />
        )}
        {layout.hasKeyBars && (
          <KeyBars
            support={family}
            document={document}
            onCommand={(command) => editorRef.current?.executeCommand(command)}
            onHideKeyboard={layout.stopTyping}
          />
        )}
        <View style={isRunVisible ? styles.fill : styles.hidden}>
          <RunPane
            runner={runner}
            activeRun={activeRun}
            run={run}
            isTextUnchanged={isTextUnchanged}
            editorRef={editorRef}
            OutputView={family.OutputView}
            maskSecrets={family.maskSecrets}
          />
        </View>
      </View>
    </WorkspaceScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
