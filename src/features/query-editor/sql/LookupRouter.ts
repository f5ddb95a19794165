import type { SqlExecutor } from '../../../engines/sql/SqlExecutor';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import type { SqlSyntax } from '../../../engines/sql/syntax/SqlSyntax';
import type { DatabaseSession } from '../../../sessions/DatabaseSession';

const USE_PATTERN = /^USE\b/i;
/** A role changes which objects the catalog lists. On MariaDB, EXECUTE can run SET ROLE or USE. */
const CATALOG_CHANGE_PATTERN = /^(?:SET\s+ROLE|EXECUTE)\b/i;

/**
 * Keeps the app's catalog lookups off the editor connection where it can. On MySQL a lookup there would start the
 * transaction's snapshot, consume a SET TRANSACTION, and replace ROW_COUNT() and the warnings.
 */
export class LookupRouter {
  private readonly session: DatabaseSession;
  private lastUseStatement: ClassifiedStatement | null = null;
  /** True when another connection may not see the catalog as the editor does. */
  needsEditor: boolean;

  constructor(session: DatabaseSession, syntax: SqlSyntax) {
    this.session = session;
    this.needsEditor = syntax.hasTransactionalDefinitions;
  }

  selectExecutor(editor: SqlExecutor, signal?: AbortSignal): SqlExecutor {
    const { browse, monitor } = this.session;
    // A busy browse connection may be waiting for a lock of the editor's transaction.
    const otherConnection = browse.isBusy ? monitor : browse;
    const connection = this.needsEditor ? editor : otherConnection;
    return { query: (statements) => connection.query(statements, { signal }) };
  }

  /** Another connection is not in the database that the USE of an earlier run selected. */
  prependLastUse(statements: ClassifiedStatement[]): ClassifiedStatement[] {
    return this.lastUseStatement ? [this.lastUseStatement, ...statements] : statements;
  }

  recordSuccess(statement: ClassifiedStatement): void {
    if (USE_PATTERN.test(statement.sql)) this.lastUseStatement = statement;
    this.needsEditor ||= CATALOG_CHANGE_PATTERN.test(statement.sql);
  }
}
