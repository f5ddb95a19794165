import type { ServerEngine } from '../../../servers/engines';
import { createSqlFamily } from './createSqlFamily';
import type { EngineFamily, Operation } from './EngineFamily';
import { mongodbFamily } from './mongodbFamily';
import { redisFamily } from './redisFamily';

export const ENGINE_FAMILIES: Record<ServerEngine, EngineFamily> = {
  postgresql: createSqlFamily('postgresql'),
  mysql: createSqlFamily('mysql'),
  mariadb: createSqlFamily('mariadb'),
  mongodb: mongodbFamily,
  redis: redisFamily,
};

export const CONNECT_OPERATION: Operation = {
  name: 'connecting',
  // The user name in the login request.
  pattern: /workbench/,
  async prepare(app) {
    await app.session.close();
    return async () => {
      app.session = await app.openSession(app.session.profile);
      return { error: app.session.state.getState().error };
    };
  },
};

/** Connecting is last, so that its timeout does not run while the others reach their fault. */
export function listOperations(engine: ServerEngine): Operation[] {
  const { operations, exportOperation } = ENGINE_FAMILIES[engine];
  return [...operations, exportOperation, CONNECT_OPERATION];
}
