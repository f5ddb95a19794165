import type { DatabaseEngine } from '../../../storage/Profile';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { AiFamily } from './AiFamily';
import { createSqlAiFamily } from './createSqlAiFamily';
import { mongodbAiFamily } from './mongodbAiFamily';

const AI_FAMILIES: Partial<Record<DatabaseEngine, AiFamily>> = {
  postgresql: createSqlAiFamily('postgresql'),
  mysql: createSqlAiFamily('mysql'),
  mariadb: createSqlAiFamily('mariadb'),
  sqlite: createSqlAiFamily('sqlite'),
  mongodb: mongodbAiFamily,
};

export function useAiFamily(): AiFamily {
  const { engine } = useWorkspace().profile;
  const family = AI_FAMILIES[engine];
  if (!family) throw new Error(`engine ${engine} has no AI family`);
  return family;
}
