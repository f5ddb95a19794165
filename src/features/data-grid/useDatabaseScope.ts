import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getSqlDialect } from '../../engines/getSqlDialect';
import { useWorkspace } from '../workspace/WorkspaceContext';
import type { DatabaseScope } from './DatabaseScope';

export function useDatabaseScope(): DatabaseScope {
  const { session } = useWorkspace();
  const databaseName = useStore(session.state, (state) => state.database);
  return useMemo(
    () => ({ session, databaseName, dialect: getSqlDialect(session.profile.engine) }),
    [databaseName, session],
  );
}
