import { useIsFocused } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isKeyType } from '../../../engines/redis/keys/KeyType';
import { type KeyCursor, type KeyPage, scanKeys } from '../../../engines/redis/keys/scanKeys';
import { useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { SearchField } from '../../../ui/SearchField';
import { SectionHeader } from '../../../ui/Section';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useObjectSearch } from '../../workspace/ObjectSearchProvider';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useDrafts } from '../edit/useDrafts';
import { createKeySource } from '../exportSources';
import { getKeyListsQueryKey } from '../redisQueries';
import { ScanList } from '../scan/ScanList';
import { usePattern } from '../scan/usePattern';
import { useScan } from '../scan/useScan';
import { useExportAction } from '../useExportAction';
import { useRedisScope } from '../useRedisScope';
import { KeyRow } from './KeyRow';
import { KeyScanBar } from './KeyScanBar';
import { TypeChips } from './TypeChips';

const KEY_BATCH_SIZE = 500;

export function KeyBrowser(): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const { formatCount } = useFormatters();
  const { session, hasSidebar } = useWorkspace();
  const scope = useRedisScope();
  const drafts = useDrafts();
  const { searchText, setSearchText, typeName, setTypeName } = useObjectSearch();
  const pattern = usePattern(searchText);
  const type = isKeyType(typeName) ? typeName : null;
  const isFiltered = pattern !== null || type !== null;

  const fetchPage = (cursor: KeyCursor | null, signal?: AbortSignal): Promise<KeyPage> =>
    scanKeys(session.browse, { pattern, type }, cursor, signal);
  const scan = useScan<KeyPage>({
    queryKey: [...getKeyListsQueryKey(scope), pattern, type],
    fetchPage,
    batchSize: KEY_BATCH_SIZE,
    isSorted: true,
    isEnabled: useIsFocused(),
  });
  const count = scan.items.length;
  const { exportAction, exportSheet } = useExportAction(`db${scope.databaseIndex}`, () => ({
    ...createKeySource(scan.items, fetchPage),
    label: t('export.allKeys'),
    estimatedRowCount: isFiltered ? null : scan.lastPage?.totalKeyCount,
    isFiltered,
  }));

  function clearFilter(): void {
    setSearchText('');
    setTypeName(null);
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('keys.noMatchesTitle')}
      message={t('keys.noMatchesMessage')}
      action={{ label: t('keys.clearFilter'), onPress: clearFilter }}
    />
  ) : (
    <EmptyState icon={KeyRound} title={t('keys.emptyTitle')} message={t('keys.emptyMessage')}>
      <View style={styles.emptyActions}>
        <Button label={t('shared:refresh')} variant="secondary" size="small" onPress={scan.refreshItems} />
        {!session.isReadOnly && (
          <Button label={t('keys.add')} variant="soft" size="small" onPress={drafts.startNewKey} />
        )}
      </View>
    </EmptyState>
  );

  return (
    <View style={styles.fill}>
      <View style={styles.searchBar}>
        <SearchField
          label={t('keys.pattern')}
          variant="code"
          value={searchText}
          style={styles.fill}
          onChangeText={setSearchText}
        />
        {hasSidebar && !session.isReadOnly && (
          <IconButton icon={Plus} label={t('keys.add')} style={styles.addButton} onPress={drafts.startNewKey} />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.typeBar}
        contentContainerStyle={styles.types}
      >
        <Chip label={t('keys.allTypes')} isSelected={type === null} onPress={() => setTypeName(null)} />
        <TypeChips selectedType={type} onSelect={setTypeName} />
      </ScrollView>
      <ScanList
        scan={scan}
        errorTitle={t('keys.loadFailed')}
        header={
          <SectionHeader
            label={t('keys.title')}
            detail={scan.isComplete ? formatCount(count) : t('scan.foundSoFar', { count })}
            action={exportAction}
          />
        }
        emptyState={emptyState}
        renderRow={(summary) => <KeyRow summary={summary} />}
      />
      <KeyScanBar scan={scan} />
      {drafts.sheet}
      {exportSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchBar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  addButton: { marginVertical: -2, marginRight: -12 },
  typeBar: { flexGrow: 0, flexShrink: 0 },
  types: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 14 },
  emptyActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
