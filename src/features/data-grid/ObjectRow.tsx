import Eye from 'lucide-react-native/icons/eye';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import type { Table } from '../../engines/sql/catalog/Catalog';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { useWorkspace } from '../workspace/WorkspaceContext';

export function getTableIcon({ kind }: Table): Pick<ListRowProps, 'icon' | 'iconColor'> {
  return kind === 'table' ? { icon: Table2, iconColor: 'accent' } : { icon: Eye, iconColor: 'syntaxKeyword' };
}

export function ObjectRow({ table, onPress }: { table: Table; onPress: () => void }): ReactNode {
  const { hasSidebar, objectName } = useWorkspace();
  const { formatCount, formatCompactCount } = useFormatters();

  function formatRowCount(): string | undefined {
    if (table.estimatedRowCount === null) return undefined;
    return table.isRowCountExact
      ? formatCount(table.estimatedRowCount)
      : `~${formatCompactCount(table.estimatedRowCount)}`;
  }

  return (
    <ListRow
      {...getTableIcon(table)}
      title={table.name}
      value={formatRowCount()}
      valueVariant="caption"
      numberOfLines={2}
      hasChevron
      isSelected={hasSidebar && table.name === objectName}
      onPress={onPress}
    />
  );
}
