import type { Table, TableName } from '../catalog/Catalog';
import type { SqlExecutor } from '../SqlExecutor';

export interface Trigger {
  name: string;
  /** When it fires, in SQL: `BEFORE INSERT OR UPDATE`. */
  event: string;
  isEnabled: boolean;
  sql: string;
}

/** The parts of a table's definition that are too large to load with the catalog. Each costs one round trip. */
export interface DefinitionDialect {
  loadTriggers(executor: SqlExecutor, table: TableName): Promise<Trigger[]>;
  /** Returns a script that creates the table or view with its indexes. */
  loadDdl(executor: SqlExecutor, table: Pick<Table, 'schemaName' | 'name' | 'kind'>): Promise<string>;
}
