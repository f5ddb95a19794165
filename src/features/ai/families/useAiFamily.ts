import type { DatabaseEngine } from '../../../storage/Profile';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { AiFamily } from './AiFamily';
import { createSqlAiFamily } from './createSqlAiFamily';
import { mongodbAiFamily } from './mongodbAiFamily';
import { redisAiFamily } from './redisAiFamily';

const AI_FAMILIES: Record<DatabaseEngine, AiFamily> = {
  postgresql: createSqlAiFamily('postgresql'),
  mysql: createSqlAiFamily('mysql'),
  mariadb: createSqlAiFamily('mariadb'),
  sqlite: createSqlAiFamily('sqlite'),
  mongodb: mongodbAiFamily,
  redis: redisAiFamily,
};

export function useAiFamily(): AiFamily {
  return AI_FAMILIES[useWorkspace().profile.engine];
}
