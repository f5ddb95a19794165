import type { DatabaseSession } from '../../sessions/DatabaseSession';
import { useSessionState, useWorkspace } from '../workspace/WorkspaceContext';

export interface RedisScope {
  session: DatabaseSession;
  databaseIndex: number;
}

export function useRedisScope(): RedisScope {
  return { session: useWorkspace().session, databaseIndex: Number(useSessionState().database) };
}
