import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { highlightSql } from '../../../engines/sql/syntax/highlightSql';
import type { SqlSyntax } from '../../../engines/sql/syntax/SqlSyntax';
import { Banner } from '../../../ui/Banner';
import { CardItem } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { QueryPreview } from '../library/QueryPreview';
import { getTotalChangedRowCount, isAwaitingCommit, type ScriptResult } from './SqlOutput';
import { useResultSummary } from './useResultSummary';

interface MessageListProps {
  results: ScriptResult[];
  syntax: SqlSyntax;
  failureCard: ReactNode;
}

function ScriptSummary({ results }: Pick<MessageListProps, 'results'>): ReactNode {
  const { t } = useTranslation('editor');
  const { status } = useStore(useWorkspace().session.editor.transaction);
  const changedRowCount = getTotalChangedRowCount(results);
  const title =
    changedRowCount === null
      ? t('result.statementsRan', { count: new Set(results.map((result) => result.statement)).size })
      : t('result.rowsChanged', { count: changedRowCount });
  useAnnouncement(title);

  if (status === 'open' && isAwaitingCommit(results)) {
    return <Banner tone="warning" icon={GitCommitHorizontal} title={title} message={t('transaction.pending')} />;
  }
  // The transaction may have been rolled back since, so a total would claim changes that do not exist.
  if (results.some((result) => result.transaction !== null)) return null;
  return <Banner tone="success" icon={CircleCheck} title={title} />;
}

/** Lists what each statement of a script did, with the server's notices. */
export function MessageList({ results, syntax, failureCard }: MessageListProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const summarizeResult = useResultSummary();

  return (
    <FlashList
      data={results}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{failureCard ?? <ScriptSummary results={results} />}</View>}
      renderItem={({ item, index }) => (
        <CardItem isFirst={index === 0} isLast={index === results.length - 1}>
          <View style={styles.message}>
            <QueryPreview
              text={item.statement.sql}
              lineCount={2}
              highlightText={(text) => highlightSql(text, syntax)}
            />
            <Text variant="caption" color="textMuted">
              {summarizeResult(item)}
              {item.isTruncated && ` · ${t('result.truncated')}`}
            </Text>
            {item.transactionEvent && (
              <Text variant="label" color="warning">
                {t(`transaction.${item.transactionEvent}`)}
              </Text>
            )}
            {item.notices.length > 0 && (
              <View style={styles.notices}>
                <Text selectable variant="mono">
                  {item.notices.join('\n')}
                </Text>
              </View>
            )}
          </View>
        </CardItem>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { paddingVertical: 10 },
  message: { gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  notices: { marginTop: 2, paddingLeft: 10, borderLeftWidth: 3, borderColor: colors.warning },
}));
