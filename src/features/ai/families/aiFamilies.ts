import type { SqlEngine } from '../../../engines/getSqlDialect';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { AiFamily } from './AiFamily';
import { createSqlAiFamily } from './createSqlAiFamily';

const AI_FAMILIES: Record<SqlEngine, AiFamily> = {
  postgresql: createSqlAiFamily('postgresql'),
  mysql: createSqlAiFamily('mysql'),
  mariadb: createSqlAiFamily('mariadb'),
  sqlite: createSqlAiFamily('sqlite'),
};

export function useAiFamily(): AiFamily {
  return AI_FAMILIES[useWorkspace().profile.engine as SqlEngine];
}
