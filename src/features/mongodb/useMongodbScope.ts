import { useSessionState, useWorkspace } from '../workspace/WorkspaceContext';
import type { MongodbScope } from './MongodbScope';

export function useMongodbScope(): MongodbScope {
  return { session: useWorkspace().session, databaseName: useSessionState().database };
}
