import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Braces from 'lucide-react-native/icons/braces';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../../../engines/mongodb/catalog/listCollections';
import { useFormatters } from '../../../i18n/useFormatters';
import { type MenuItem, MenuSheet } from '../../../ui/MenuSheet';
import { PageSizeSheet } from '../../data-grid/table/PageSizeSheet';
import { ExportSheet } from '../../export/ExportSheet';
import type { ExportSources } from '../../export/ExportSource';
import { CollectionPicker } from '../collections/CollectionPicker';
import { createDocumentSource } from '../documents/createDocumentSource';
import { useMongodbScope } from '../useMongodbScope';
import { useRefresh } from '../useRefresh';
import { createCollectionStream } from './createCollectionStream';
import { DocumentFilterSheet } from './DocumentFilterSheet';
import { DocumentSortSheet } from './DocumentSortSheet';
import { JsonFilterSheet } from './JsonFilterSheet';
import type { CollectionView } from './useCollectionView';
import type { PagedDocuments } from './useDocumentPage';

export type CollectionSheetName = 'menu' | 'collections' | 'filter' | 'jsonFilter' | 'sort' | 'pageSize' | 'export';

interface CollectionSheetsProps {
  collection: Collection;
  view: CollectionView;
  pagedDocuments: PagedDocuments;
  openSheet: CollectionSheetName | null;
  onOpenSheet: (sheetName: CollectionSheetName | null) => void;
}

/** The sheets that concern a whole collection. At most one is open. */
export function CollectionSheets(props: CollectionSheetsProps): ReactNode {
  const { collection, view, pagedDocuments, openSheet, onOpenSheet } = props;
  const { t } = useTranslation(['mongodb', 'dataGrid', 'shared']);
  const { formatCount } = useFormatters();
  const scope = useMongodbScope();
  const { refreshDatabase } = useRefresh();
  const documents = pagedDocuments.page?.rows;
  const fieldSource = { collection, view, documents };
  const closeSheet = (): void => onOpenSheet(null);

  const menuItems: MenuItem[] = [
    { label: t('shared:refresh'), icon: RefreshCw, onPress: refreshDatabase },
    { label: t('filter.json'), icon: Braces, onPress: () => onOpenSheet('jsonFilter') },
    {
      label: t('dataGrid:table.sortBy'),
      icon: ArrowDownUp,
      value: view.sort?.columnName,
      onPress: () => onOpenSheet('sort'),
    },
    {
      label: t('table.pageSize'),
      icon: ListOrdered,
      value: formatCount(view.pageSize),
      onPress: () => onOpenSheet('pageSize'),
    },
    {
      label: t('dataGrid:table.export'),
      icon: Share,
      isDisabled: !documents?.length,
      onPress: () => onOpenSheet('export'),
    },
  ];

  function getExportSources(): ExportSources {
    const { isFiltered } = view;
    return {
      page: createDocumentSource(documents ?? [], { isFiltered }),
      table: createDocumentSource(documents ?? [], {
        isFiltered,
        label: t('table.exportScope'),
        estimatedRowCount: pagedDocuments.pagerProps.total?.rowCount,
        stream: createCollectionStream(scope, collection, view),
      }),
    };
  }

  return (
    <>
      <MenuSheet isOpen={openSheet === 'menu'} title={collection.name} items={menuItems} onClose={closeSheet} />
      {openSheet === 'collections' && <CollectionPicker onClose={closeSheet} />}
      {openSheet === 'filter' && <DocumentFilterSheet {...fieldSource} onClose={closeSheet} />}
      {openSheet === 'jsonFilter' && (
        <JsonFilterSheet
          initialText={view.jsonFilter}
          onApply={(text) => view.setFilters(view.filter, text)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && <DocumentSortSheet {...fieldSource} onClose={closeSheet} />}
      {openSheet === 'pageSize' && <PageSizeSheet title={t('table.pageSize')} onClose={closeSheet} />}
      {openSheet === 'export' && (
        <ExportSheet name={collection.name} dialect={null} sources={getExportSources()} onClose={closeSheet} />
      )}
    </>
  );
}
