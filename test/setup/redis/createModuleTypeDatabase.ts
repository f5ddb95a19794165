import { createTestDatabase, type TestDatabase } from '../../servers/createTestDatabase';
import { startDatabaseServer } from '../../servers/startDatabaseServer';

const RENAMED_COMMANDS = [
  ['TYPE', 'ORIGINAL_TYPE'],
  ['ECHO', 'TYPE'],
  ['GET', 'JSON.GET'],
];

/**
 * Stands in for a server with modules, which Debian's Redis lacks. TYPE answers with the key's own name, so the keys
 * `ReJSON-RL` and `TSDB-TYPE` appear to have those types.
 */
export async function createModuleTypeDatabase(): Promise<TestDatabase<'redis'>> {
  const extraArguments = RENAMED_COMMANDS.flatMap((names) => ['--rename-command', ...names]);
  const database = await createTestDatabase('redis', {
    server: await startDatabaseServer('redis', { extraArguments }),
  });
  await database.runCommand('MSET', 'ReJSON-RL', '{"visits":9007199254740993}', 'TSDB-TYPE', '');
  return database;
}
