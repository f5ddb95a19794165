import FileCode from 'lucide-react-native/icons/file-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findTable } from '../../engines/sql/catalog/catalogLookup';
import { IconButton } from '../../ui/IconButton';
import { useCatalog } from '../data-grid/catalogQuery';
import { ObjectList } from '../data-grid/ObjectList';
import { RefreshFailure } from '../data-grid/RefreshFailure';
import { NoObjectSelected } from '../workspace/NoObjectSelected';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { WorkspaceScreenFrame } from '../workspace/WorkspaceScreenFrame';
import { DdlSheet } from './DdlSheet';
import { TablePicker } from './TablePicker';
import { TableStructure } from './TableStructure';

export function StructureTab(): ReactNode {
  const { t } = useTranslation('structure');
  const { hasSidebar, objectName, objectVisitId, selectObject, closeObject } = useWorkspace();
  const { data: catalog, error, refetch } = useCatalog();
  const [openSheet, setOpenSheet] = useState<'tables' | 'ddl' | null>(null);
  const table = catalog && objectName !== null ? findTable(catalog, objectName) : undefined;

  // The object list has the loading, error and empty states of the catalog.
  if (!catalog || !table) {
    return (
      <WorkspaceScreenFrame>
        {hasSidebar ? <NoObjectSelected /> : <ObjectList onSelect={selectObject} />}
      </WorkspaceScreenFrame>
    );
  }

  return (
    <WorkspaceScreenFrame
      title={table.name}
      onTitlePress={() => setOpenSheet('tables')}
      onBack={closeObject}
      actions={<IconButton icon={FileCode} label={t('showDdl')} onPress={() => setOpenSheet('ddl')} />}
    >
      {error && <RefreshFailure error={error} onRetry={refetch} />}
      <TableStructure key={objectVisitId} catalog={catalog} table={table} />
      {openSheet === 'tables' && (
        <TablePicker title={t('chooseTable')} tables={catalog.tables} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'ddl' && <DdlSheet table={table} onClose={() => setOpenSheet(null)} />}
    </WorkspaceScreenFrame>
  );
}
