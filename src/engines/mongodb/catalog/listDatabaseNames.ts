import { findString, listElements } from '../json/JsonValue';
import { ADMIN_DATABASE_NAME, type MongodbExecutor, runCommand } from '../MongodbExecutor';

/** An account without the `listDatabases` privilege gets the databases that it may use. */
export async function listDatabaseNames(executor: MongodbExecutor): Promise<string[]> {
  const { documents } = await runCommand({ executor, name: ADMIN_DATABASE_NAME }, { listDatabases: 1, nameOnly: true });
  return listElements(documents[0], 'databases').flatMap((entry) => findString(entry, 'name') ?? []);
}
