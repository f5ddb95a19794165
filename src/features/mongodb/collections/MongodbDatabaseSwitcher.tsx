import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DatabasePicker } from '../../workspace/DatabasePicker';
import { getDatabaseNamesQuery } from '../catalogQueries';
import { useMongodbScope } from '../useMongodbScope';

export function MongodbDatabaseSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const scope = useMongodbScope();
  const query = useQuery(getDatabaseNamesQuery(scope));
  return <DatabasePicker names={query.data} selectedName={scope.databaseName} query={query} onClose={onClose} />;
}
