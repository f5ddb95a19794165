import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry, Member, MemberPage } from '../../../engines/redis/collections/Collection';
import { COLLECTIONS } from '../../../engines/redis/collections/collections';
import {
  type CollectionDetails,
  createMemberFetcher,
  getPageSize,
} from '../../../engines/redis/collections/createMemberFetcher';
import { useFormatters } from '../../../i18n/useFormatters';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/SearchField';
import { SectionHeader } from '../../../ui/Section';
import { createMemberSource } from '../exportSources';
import { getKeyQueryKey } from '../redisQueries';
import { ScanBar } from '../scan/ScanBar';
import { ScanList } from '../scan/ScanList';
import { usePattern } from '../scan/usePattern';
import { useScan } from '../scan/useScan';
import { useExportAction } from '../useExportAction';
import { useRedisScope } from '../useRedisScope';
import { KeyLayout } from './KeyLayout';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

const PAGE_SIZE = 100;
/** The members that one step of a search examines. Only the matches are sent. */
const SEARCH_STEP_SIZE = 2000;
const MIN_SEARCHABLE_LENGTH = 10;

interface CollectionViewerProps {
  details: CollectionDetails;
  card: ReactNode;
  onEdit: (original: Entry) => void;
}

export function CollectionViewer({ details, card, onEdit }: CollectionViewerProps): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const { formatCount } = useFormatters();
  const scope = useRedisScope();
  const { browse } = scope.session;
  const { id, type, length } = details;
  const [text, setText] = useState('');
  const pattern = usePattern(text);
  const [openMember, setOpenMember] = useState<Member | null>(null);
  const isSearching = pattern !== null;
  const hasSearchField = COLLECTIONS[type].isSearchable && (length >= MIN_SEARCHABLE_LENGTH || text !== '');

  const scan = useScan<MemberPage>({
    queryKey: [...getKeyQueryKey(scope, id), type, pattern],
    fetchPage: createMemberFetcher(browse, details, {
      pattern,
      maxPageSize: isSearching ? SEARCH_STEP_SIZE : PAGE_SIZE,
    }),
    batchSize: getPageSize(details, PAGE_SIZE),
  });
  const count = scan.items.length;
  const progressText = isSearching
    ? t('scan.foundSoFar', { count })
    : t('members.partial', { shownCount: count, totalCount: length });
  const { exportAction, exportSheet } = useExportAction(id, () => ({
    ...createMemberSource(browse, details, pattern, scan.items),
    label: t('export.wholeKey'),
  }));

  const summary = (
    <>
      {card}
      {hasSearchField && (
        <SearchField
          label={t(type === 'hash' ? 'members.searchFields' : 'members.searchMembers')}
          value={text}
          onChangeText={setText}
        />
      )}
    </>
  );

  return (
    <KeyLayout summary={summary}>
      <ScanList
        scan={scan}
        errorTitle={t('key.loadFailed')}
        header={
          <SectionHeader
            label={t(`members.titles.${type}`)}
            detail={scan.isComplete ? formatCount(count) : undefined}
            action={exportAction}
          />
        }
        emptyState={
          isSearching ? (
            <EmptyState icon={SearchX} title={t('shared:noMatches.title')} message={t('keys.noMatchesMessage')} />
          ) : (
            <EmptyState icon={Inbox} title={t('members.emptyTitle')} message={t('members.emptyMessage')} />
          )
        }
        renderRow={(member) => <MemberRow type={type} member={member} onPress={() => setOpenMember(member)} />}
        onEndReached={isSearching || scan.isComplete || scan.error ? undefined : scan.continueScan}
      />
      <ScanBar
        scan={scan}
        label={progressText}
        fraction={isSearching ? null : count / length}
        continueLabel={isSearching ? undefined : t('members.loadMore')}
      />
      {openMember && (
        <MemberSheet details={details} member={openMember} onEdit={onEdit} onClose={() => setOpenMember(null)} />
      )}
      {exportSheet}
    </KeyLayout>
  );
}
