import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ForeignKey, TableName } from '../../engines/sql/catalog/Catalog';
import { useWorkspace } from '../workspace/WorkspaceContext';
import { StructureRow } from './StructureRow';

/** Names columns as seen from `viewedTable`: `id`, `customers.id` or `billing.invoices (year, number)`. */
function formatColumnReference(table: TableName, columnNames: string[], viewedTable: TableName): string {
  const isComposite = columnNames.length > 1;
  const columns = isComposite ? `(${columnNames.join(', ')})` : columnNames.join();
  const isSameSchema = table.schemaName === viewedTable.schemaName;
  if (isSameSchema && table.name === viewedTable.name) return columns;
  return [isSameSchema ? table.name : `${table.schemaName}.${table.name}`, columns].join(isComposite ? ' ' : '.');
}

interface ForeignKeyRowProps {
  foreignKey: ForeignKey;
  direction: 'outgoing' | 'incoming';
}

/** Pressing it shows the structure of the table at the other end. */
export function ForeignKeyRow({ foreignKey, direction }: ForeignKeyRowProps): ReactNode {
  const { t } = useTranslation('structure');
  const { selectObject } = useWorkspace();
  const { table, referencedTable, onDelete, onUpdate } = foreignKey;
  const [viewedTable, otherTable] = direction === 'outgoing' ? [table, referencedTable] : [referencedTable, table];
  const source = formatColumnReference(table, foreignKey.columnNames, viewedTable);
  const target = formatColumnReference(referencedTable, foreignKey.referencedColumnNames, viewedTable);
  return (
    <StructureRow
      icon={Link}
      iconColor="accent"
      title={`${source} → ${target}`}
      details={[
        onDelete !== null && t('onDelete', { action: onDelete.toLowerCase() }),
        onUpdate !== null && onUpdate !== 'NO ACTION' && t('onUpdate', { action: onUpdate.toLowerCase() }),
      ]}
      hasChevron
      onPress={() => selectObject(otherTable)}
    />
  );
}
