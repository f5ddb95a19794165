import type { ReactNode } from 'react';
import { useCatalog } from '../data-grid/catalogQuery';
import { DatabasePicker } from './DatabasePicker';

export function SqlDatabaseSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const query = useCatalog();
  const { databaseNames, databaseName } = query.data ?? {};
  return <DatabasePicker names={databaseNames} selectedName={databaseName} query={query} onClose={onClose} />;
}
