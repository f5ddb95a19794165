import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { getSqlDialect } from '../../../engines/getSqlDialect';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import { Chip } from '../../../ui/Chip';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { OutputViewProps } from '../EditorFamily';
import type { RunTask } from '../run/Run';
import { type ExplainMode, explainStatement } from './explainStatement';
import { MessageList } from './MessageList';
import { getTotalChangedRowCount, hasResultSet, type ScriptResult, type SqlOutput } from './SqlOutput';
import { StatementView } from './StatementView';

/** Shows the last result set of a script, with a switch to its other result sets and its messages. */
export function SqlOutputView({ output, run, runner, failureCard }: OutputViewProps<SqlOutput>): ReactNode {
  const { t } = useTranslation('editor');
  const { session, profile } = useWorkspace();
  const dialect = getSqlDialect(profile.engine);
  const { results, plan } = output;
  const resultSets = results.filter(hasResultSet);
  const [selectedResult, setSelectedResult] = useState<ScriptResult | undefined>(() =>
    run.failure ? undefined : (resultSets.find((result) => result.statement === plan?.statement) ?? resultSets.at(-1)),
  );
  const statement = results.length === 0 ? plan?.statement : selectedResult?.statement;
  const hasNotices = results.some((result) => result.notices.length > 0 || result.transactionEvent !== null);
  const hasSwitch = resultSets.length > 0 && (results.length > 1 || hasNotices || run.failure !== undefined);
  const changedRowCount = getTotalChangedRowCount(results);
  const changeText = changedRowCount !== null && t('result.rowsChanged', { count: changedRowCount });

  function loadPlan(explainedStatement: ClassifiedStatement, mode: ExplainMode): void {
    const task: RunTask<SqlOutput> = async ({ signal }) => {
      const outcome = await explainStatement(session, explainedStatement, mode, signal);
      const newPlan = outcome.plan ?? plan;
      const hasOutput = results.length > 0 || !outcome.failure;
      return { output: hasOutput ? { results, plan: newPlan } : undefined, failure: outcome.failure };
    };
    void runner.startRun(run.source, async () => task);
  }

  return (
    <>
      {hasSwitch && (
        <FlatList
          horizontal
          data={resultSets}
          extraData={selectedResult}
          showsHorizontalScrollIndicator={false}
          style={styles.switch}
          contentContainerStyle={styles.chips}
          ListHeaderComponent={
            <Chip
              label={[t('result.messages'), changeText].filter(Boolean).join(' · ')}
              icon={hasNotices ? MessageSquareWarning : undefined}
              isSelected={!selectedResult}
              onPress={() => setSelectedResult(undefined)}
            />
          }
          renderItem={({ item, index }) => (
            <Chip
              label={t('result.title', { number: index + 1 })}
              isSelected={item === selectedResult}
              onPress={() => setSelectedResult(item)}
            />
          )}
        />
      )}
      {statement ? (
        <StatementView
          key={selectedResult && resultSets.indexOf(selectedResult)}
          statement={statement}
          result={selectedResult}
          plan={plan?.statement === statement ? plan : undefined}
          dialect={dialect}
          onLoadPlan={(mode) => loadPlan(statement, mode)}
        />
      ) : (
        <MessageList results={results} syntax={dialect.syntax} failureCard={failureCard} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { flexGrow: 0, flexShrink: 0, marginBottom: -6 },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 6 },
});
