import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCellText } from '../../../encoding/cells';
import type { Entry } from '../../../engines/redis/collections/Collection';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { getLastPageIndex, isWholeString, type StringPage } from '../../../engines/redis/keys/fetchStringPage';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { SectionHeader } from '../../../ui/Section';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { Pager } from '../../data-grid/Pager';
import { ValueViewer } from '../../data-grid/viewers/ValueViewer';
import { RESULT_BYTE_LIMIT } from '../../query-editor/run/Run';
import { createStringSource } from '../exportSources';
import { getStringPageQuery } from '../redisQueries';
import { useExportAction } from '../useExportAction';
import { useRedisScope } from '../useRedisScope';
import { QueryContent } from './QueryContent';

interface StringViewerProps {
  details: KeyDetails;
  onEdit: (original: Entry) => void;
}

function StringPageView({ details, page, onEdit }: StringViewerProps & { page: StringPage }): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const { session } = useRedisScope();
  const copyToClipboard = useCopyToClipboard();
  const { value, byteOffset } = page;
  const isWhole = isWholeString(page);
  const { exportAction, exportSheet } = useExportAction(details.id, () =>
    createStringSource(session.browse, details.key, value),
  );

  return (
    <>
      {!isWhole && (
        <SectionHeader
          label={t('string.partial')}
          action={details.length <= RESULT_BYTE_LIMIT ? exportAction : undefined}
          style={styles.header}
        />
      )}
      {isWhole && value === '' ? (
        <EmptyState icon={TextCursor} title={t('string.emptyTitle')} message={t('string.emptyMessage')} />
      ) : (
        <ValueViewer cell={value} byteOffset={byteOffset} />
      )}
      {isWhole && (
        <ActionBar direction="row">
          <View style={styles.secondaryActions}>
            <IconButton icon={Copy} label={t('shared:copy')} onPress={() => copyToClipboard(getCellText(value))} />
            <IconButton icon={Share} {...exportAction} />
          </View>
          {!session.isReadOnly && (
            <Button label={t('editor.editValue')} size="small" onPress={() => onEdit({ label: '', value })} />
          )}
        </ActionBar>
      )}
      {exportSheet}
    </>
  );
}

export function StringViewer({ details, onEdit }: StringViewerProps): ReactNode {
  const scope = useRedisScope();
  const [requestedPageIndex, setPageIndex] = useState(0);
  // The string may have become shorter since the page was chosen.
  const pageIndex = Math.min(requestedPageIndex, getLastPageIndex(details.length));
  const query = useQuery({ ...getStringPageQuery(scope, details, pageIndex), placeholderData: keepPreviousData });
  const page = query.data;

  return (
    <>
      <QueryContent query={query}>
        {(data) => <StringPageView details={details} page={data} onEdit={onEdit} />}
      </QueryContent>
      {page && !isWholeString(page) && (
        <Pager
          offset={page.byteOffset}
          rowCount={page.byteCount}
          total={{ rowCount: details.length, isExact: true }}
          onPrevious={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
          onNext={page.hasNextPage && !query.isPlaceholderData ? () => setPageIndex(pageIndex + 1) : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
  secondaryActions: { flexGrow: 1, flexDirection: 'row', marginLeft: -10, marginVertical: -4 },
});
