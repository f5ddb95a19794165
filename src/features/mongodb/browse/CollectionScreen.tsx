import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Braces from 'lucide-react-native/icons/braces';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { truncateText } from '../../../encoding/truncateText';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import type { DocumentCursor } from '../../../engines/mongodb/page/buildReadCommand';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { EmptyPage } from '../../data-grid/table/EmptyPage';
import { PagedRowsFrame } from '../../data-grid/table/PagedRowsFrame';
import type { TableView } from '../../data-grid/table/useTableView';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../../workspace/WorkspaceScreenFrame';
import { DocumentBrowser } from '../documents/DocumentBrowser';
import { SkeletonCards } from '../documents/SkeletonCards';
import { DocumentEditorSheet } from '../edit/DocumentEditorSheet';
import { useDocumentEditing } from '../edit/useDocumentEditing';
import { useRefresh } from '../useRefresh';
import { type CollectionSheetName, CollectionSheets } from './CollectionSheets';
import { useCollectionView } from './useCollectionView';
import { useDocumentPage } from './useDocumentPage';

const MAX_CHIP_LENGTH = 32;

interface CollectionScreenProps {
  collection: Collection;
  tableView: TableView<DocumentCursor>;
}

export function CollectionScreen({ collection, tableView }: CollectionScreenProps): ReactNode {
  const { t } = useTranslation(['mongodb', 'dataGrid', 'shared']);
  const { session, hasSidebar, closeObject } = useWorkspace();
  const { refreshDatabase, pullProps } = useRefresh();
  const view = useCollectionView(tableView);
  const pagedDocuments = useDocumentPage(collection, view);
  const editing = useDocumentEditing(collection.name);
  const [openSheet, setOpenSheet] = useState<CollectionSheetName | null>(null);
  const { filter, jsonFilter, sort } = view;
  const { page } = pagedDocuments;

  function findEditRestriction(): string | null {
    if (session.isReadOnly) return t('dataGrid:editingDisabled.readOnlyProfile');
    if (collection.kind === 'view') return t('dataGrid:editingDisabled.view');
    return collection.hasUniqueId ? null : t('editingDisabled');
  }

  const editRestriction = findEditRestriction();
  const insertDocument = editRestriction === null ? editing.insertDocument : undefined;

  function renderDocuments(): ReactNode {
    if (pagedDocuments.isLoading) return <SkeletonCards />;
    if (!page || page.rows.length === 0) {
      return (
        <EmptyPage
          name={collection.name}
          icon={Braces}
          namespace="mongodb"
          view={view}
          pagedQuery={pagedDocuments}
          onRetry={refreshDatabase}
          onClearFilter={view.isFiltered ? view.clearFilters : undefined}
          onAddRow={insertDocument}
        />
      );
    }
    return (
      <DocumentBrowser
        documents={page.rows}
        layout={view.layout}
        pageKey={JSON.stringify([filter, jsonFilter, sort, page.offset])}
        fallbackTitle={t('document.title')}
        sort={sort}
        pullProps={pullProps}
        actions={editRestriction === null ? editing.actions : undefined}
        onSortChange={view.setSort}
        onFilter={view.filterByField}
      />
    );
  }

  const chips = (
    <>
      {jsonFilter !== '' && (
        <Chip
          label={truncateText(jsonFilter.replace(/\s+/g, ' '), MAX_CHIP_LENGTH)}
          tone="accent"
          isMono
          onPress={() => setOpenSheet('jsonFilter')}
          onRemove={() => view.setFilters(filter, '')}
        />
      )}
      {sort && (
        <Chip
          label={sort.columnName}
          accessibilityLabel={`${sort.columnName}, ${t(`dataGrid:grid.sorted.${sort.direction}`)}`}
          icon={sort.direction === 'asc' ? ArrowUp : ArrowDown}
          isMono
          onPress={() => view.setSort({ ...sort, direction: sort.direction === 'asc' ? 'desc' : 'asc' })}
          onRemove={() => view.setSort(null)}
        />
      )}
    </>
  );

  return (
    <WorkspaceScreenFrame
      title={collection.name}
      actions={
        <>
          {insertDocument && <IconButton icon={Plus} label={t('document.insert')} onPress={insertDocument} />}
          <IconButton icon={Ellipsis} label={t('shared:more')} onPress={() => setOpenSheet('menu')} />
        </>
      }
      onTitlePress={hasSidebar ? undefined : () => setOpenSheet('collections')}
      onBack={closeObject}
    >
      <PagedRowsFrame
        view={view}
        pagedQuery={pagedDocuments}
        chips={chips}
        editRestriction={editRestriction}
        onEditFilter={() => setOpenSheet('filter')}
        onRetry={refreshDatabase}
      >
        {editing.banner}
        {renderDocuments()}
      </PagedRowsFrame>

      {editing.openDraft && <DocumentEditorSheet initialDraft={editing.openDraft} onClose={editing.closeDraft} />}
      <CollectionSheets
        collection={collection}
        view={view}
        pagedDocuments={pagedDocuments}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
      />
    </WorkspaceScreenFrame>
  );
}
