import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RedisString } from '../../../../modules/database-driver/src';
import { isErrorReply, isStringReply } from '../../../engines/redis/replies';
import { useFormatters } from '../../../i18n/useFormatters';
import { Banner } from '../../../ui/Banner';
import { CardItem } from '../../../ui/Card';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ValueSheet } from '../../data-grid/viewers/ValueSheet';
import { ValueViewer } from '../../data-grid/viewers/ValueViewer';
import type { OutputViewProps } from '../../query-editor/EditorFamily';
import { ResultBar } from '../../query-editor/run/ResultBar';
import { RESULT_ROW_LIMIT } from '../../query-editor/run/Run';
import { createTextColumns } from '../exportSources';
import { useExportAction } from '../useExportAction';
import { getReplyRow, listReplyLines, REPLY_COLUMN_NAMES, type ReplyLine } from './listReplyLines';
import type { CommandOutput } from './prepareCommandLineRun';
import { getLineInset, ReplyLineView } from './ReplyLineView';

function ReplyLines({ lines }: { lines: ReplyLine[] }): ReactNode {
  const { t } = useTranslation('redis');
  const [openValue, setOpenValue] = useState<RedisString | null>(null);
  const errorCount = lines.filter(({ reply }) => isErrorReply(reply)).length;
  const errorBanner = (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('command.errorCount', { count: errorCount })}
      message={t('command.noRollback')}
      style={styles.banner}
    />
  );

  return (
    <>
      <FlashList
        data={lines}
        renderItem={({ item, index }) => (
          <CardItem
            isFirst={index === 0}
            isLast={index === lines.length - 1}
            separatorInset={getLineInset(lines[index + 1] ?? item)}
          >
            <ReplyLineView line={item} onOpen={setOpenValue} />
          </CardItem>
        )}
        ListHeaderComponent={errorCount > 0 ? errorBanner : null}
        contentContainerStyle={styles.content}
      />
      {openValue !== null && (
        <ValueSheet title={t('editor.value')} cell={openValue} byteOffset={0} onClose={() => setOpenValue(null)} />
      )}
    </>
  );
}

export function ReplyView({ output: { reply }, run }: OutputViewProps<CommandOutput>): ReactNode {
  const { t } = useTranslation('redis');
  const { formatDuration } = useFormatters();
  const { lines, isTruncated } = useMemo(() => listReplyLines(reply, RESULT_ROW_LIMIT), [reply]);
  const { exportAction, exportSheet } = useExportAction('result', () => ({
    columns: createTextColumns(REPLY_COLUMN_NAMES),
    rows: lines.map(getReplyRow),
    isTruncated,
  }));
  const effect = Array.isArray(reply) ? t('command.itemCount', { count: reply.length }) : t('command.reply');

  return (
    <>
      <ResultBar
        summary={`${effect} · ${formatDuration(run.durationMs)}`}
        isTruncated={isTruncated}
        onExport={exportAction.onPress}
      />
      {isStringReply(reply) && reply !== '' ? (
        <ValueViewer cell={reply} byteOffset={0} />
      ) : (
        <ReplyLines lines={lines} />
      )}
      {exportSheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  banner: { marginBottom: 10 },
});
