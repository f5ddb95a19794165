import type { Statement } from '../../../modules/database-driver/src';
import { runStatements, type SqlExecutor } from '../../engines/sql/SqlExecutor';
import type { RowStream } from './ExportSource';

/** Streams the rows of one SELECT. Being one statement, it reads one snapshot and needs no key to page by. */
export function createQueryRowStream(executor: SqlExecutor, statement: Statement): RowStream {
  return async (onRows, signal) => {
    await runStatements(executor, [{ ...statement, isBulkRead: true }], {
      signal,
      onRows: (chunk) => onRows(chunk.rows),
    });
  };
}
