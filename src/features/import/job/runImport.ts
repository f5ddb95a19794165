import type { Statement } from '../../../../modules/database-driver/src';
import type { Catalog } from '../../../engines/sql/catalog/Catalog';
import { findTable, getColumn, listOutgoingForeignKeys } from '../../../engines/sql/catalog/catalogLookup';
import type { ImportTarget, RowInserter } from '../../../engines/sql/import/ImportDialect';
import { buildCreateTable } from '../../../engines/sql/import/NewTable';
import { quoteTableName } from '../../../engines/sql/quoteTableName';
import { runStatements, type SqlExecutor } from '../../../engines/sql/SqlExecutor';
import { AppError } from '../../../errors/AppError';
import { isReplyLost } from '../../../errors/isReplyLost';
import { throwIfAborted } from '../../../errors/throwIfAborted';
import { runWithAbortListener } from '../../../sessions/abortSignals';
import { commitTransaction } from '../../../sessions/commitTransaction';
import type { SessionConnection } from '../../../sessions/SessionConnection';
import { BatchWriter, CREATE_SAVEPOINT, TransactionEndedError } from './BatchWriter';
import { buildBatches } from './buildBatches';
import { createBatchRowReader } from './createBatchRowReader';
import type { ImportOutcome, ImportReport, RowFailure } from './ImportReport';
import type { ImportRequest } from './ImportRequest';
import { ImportTally } from './ImportTally';
import { readImportRows } from './readImportRows';
import { sendBatches } from './sendBatches';

async function runAnyStatements(executor: SqlExecutor, statements: Statement[] = []): Promise<void> {
  if (statements.length > 0) await runStatements(executor, statements);
}

/** One import. It passes over the file again when a pass learns something that changes how rows must be sent. */
class ImportJob {
  private readonly connection: SqlExecutor;
  private readonly request: ImportRequest;
  private tally = new ImportTally();
  private canRollBack = true;
  private hasCreatedTable = false;
  private canRowEndTransaction = false;
  private shouldCheckConstraintsImmediately = false;
  private readonly transactionEndingFailures = new Map<number, RowFailure>();

  /** Stops at Cancel. On a table without rollback the running request finishes, so that the count stays exact. */
  private readonly executor: SqlExecutor = {
    query: async (statements, options) => {
      const { signal } = this.request;
      throwIfAborted(signal);
      return this.connection.query(statements, this.canRollBack ? { ...options, signal } : options);
    },
  };

  constructor(connection: SqlExecutor, request: ImportRequest) {
    this.connection = connection;
    this.request = request;
  }

  async run(): Promise<ImportReport> {
    let report: ImportReport | null = null;
    try {
      while (!report) {
        report = await this.runPass();
      }
    } catch (error) {
      const isCountUnknown = !this.canRollBack && isReplyLost(error);
      report = this.tally.createReport(isCountUnknown ? 'unknown' : this.getUncommittedOutcome(), error);
    }
    await this.cleanUp(report.outcome);
    return report;
  }

  /** Returns null when another pass is needed. */
  private async runPass(): Promise<ImportReport | null> {
    this.tally = new ImportTally(this.request.onProgress);
    const target = await this.beginTransaction();
    this.canRollBack = target.table.canRollBack;
    if (!this.canRollBack && !this.request.shouldSkipBadRows && !(await this.validateFile(target))) {
      return this.tally.createReport('rolledBack');
    }

    const inserter = await target.dialect.import.createInserter(this.executor, target);
    const immediateConstraints = this.shouldCheckConstraintsImmediately ? inserter.deferredConstraints : null;
    await runAnyStatements(
      this.executor,
      immediateConstraints ? [...immediateConstraints.checkImmediatelyStatements, CREATE_SAVEPOINT] : [],
    );
    if (!(await this.insertRows(target, inserter))) return null;

    if (!immediateConstraints && (await inserter.deferredConstraints?.hasViolation(this.executor))) {
      await runStatements(this.executor, [{ sql: 'ROLLBACK' }]);
      this.shouldCheckConstraintsImmediately = true;
      return null;
    }
    if (this.tally.failedRowCount > 0 && !this.request.shouldSkipBadRows) {
      return this.tally.createReport(this.getUncommittedOutcome());
    }
    await runAnyStatements(this.executor, immediateConstraints?.restoreStatements);
    throwIfAborted(this.request.signal);
    const { outcome, error } = await commitTransaction(this.connection);
    return this.canRollBack ? this.tally.createReport(outcome, error) : this.tally.createReport('committed');
  }

  private async beginTransaction(): Promise<ImportTarget> {
    const { dialect, destination } = this.request;
    const statements = [...dialect.import.setupStatements, { sql: dialect.edit.beginSql }];
    if ('catalog' in destination) {
      await runStatements(this.executor, [...statements, CREATE_SAVEPOINT]);
      return this.getTarget(destination.catalog, destination.tableName);
    }
    const { newTable } = destination;
    await runStatements(this.executor, statements);
    // Not cancellable, because it must be known whether the table exists.
    await runStatements(this.connection, [buildCreateTable(dialect, newTable), CREATE_SAVEPOINT]);
    this.hasCreatedTable = true;
    return this.getTarget(await dialect.loadCatalog(this.executor, newTable.schemaName), newTable.name);
  }

  private getTarget(catalog: Catalog, tableName: string): ImportTarget {
    const table = findTable(catalog, tableName);
    if (!table)
      throw new AppError('tableNotFound', `schema ${catalog.schemaName} has no table ${tableName}`, { tableName });
    return {
      dialect: this.request.dialect,
      table,
      columns: this.request.mappings.map(({ columnName }) => getColumn(table, columnName)),
      foreignKeys: listOutgoingForeignKeys(catalog, table),
    };
  }

  /** Checks every value without sending any, and returns whether all are valid. */
  private async validateFile({ table }: ImportTarget): Promise<boolean> {
    const tally = new ImportTally();
    for await (const rows of readImportRows(this.request, table, (failure) => tally.addFailure(failure))) {
      tally.addValidRows(rows.length, 0);
    }
    if (tally.failedRowCount > 0) this.tally = tally;
    return tally.failedRowCount === 0;
  }

  /** Returns false when a row ended the transaction. */
  private async insertRows(target: ImportTarget, inserter: RowInserter): Promise<boolean> {
    const { executor, request, tally } = this;
    const addFailure = (failure: RowFailure): void => tally.addFailure(failure);
    // A bulk INSERT is tried only where its failure can be undone on its own.
    const canInsertInBulk = this.canRollBack && !this.canRowEndTransaction;
    const { shouldSkipBadRows } = request;
    const rowChunks = readImportRows(request, target.table, addFailure, this.transactionEndingFailures);
    // This pass starts only if a batch has to be sent row by row. The first pass has counted its failures.
    const repeatedRowChunks = readImportRows(request, target.table, () => {}, this.transactionEndingFailures);
    const readBatchRows = createBatchRowReader(repeatedRowChunks);
    const writer = new BatchWriter({
      executor,
      target,
      inserter,
      tally,
      readBatchRows,
      shouldSkipBadRows,
      canInsertInBulk,
    });
    try {
      await sendBatches(buildBatches(rowChunks, inserter), (batch) => writer.writeBatch(batch));
      await writer.finishWriting();
      return true;
    } catch (error) {
      if (!(error instanceof TransactionEndedError)) throw error;
      this.canRowEndTransaction = true;
      if (error.failure) this.transactionEndingFailures.set(error.failure.lineNumber, error.failure);
      return false;
    } finally {
      await repeatedRowChunks.return();
    }
  }

  private getUncommittedOutcome(): ImportOutcome {
    return this.canRollBack || this.tally.insertedRowCount === 0 ? 'rolledBack' : 'partial';
  }

  /** A failure here means a lost connection, which ends the transaction and the session settings too. */
  private async cleanUp(outcome: ImportOutcome): Promise<void> {
    const { dialect, destination } = this.request;
    const statements: Statement[] = outcome === 'committed' ? [] : [{ sql: 'ROLLBACK' }];
    const mustDropTable = outcome === 'rolledBack' && this.hasCreatedTable && !dialect.import.canRollBackCreateTable;
    if (mustDropTable && 'newTable' in destination) {
      statements.push({ sql: `DROP TABLE ${quoteTableName(dialect, destination.newTable)}` });
    }
    await Promise.allSettled([runAnyStatements(this.connection, [...statements, ...dialect.import.restoreStatements])]);
  }
}

/** Imports a CSV file in one transaction. It never rejects: the report holds the error and what became of the table. */
export async function runImport(connection: SessionConnection, request: ImportRequest): Promise<ImportReport> {
  // The job cancels its own requests once it has started, so that Cancel never hits its COMMIT or its cleanup.
  const queueController = new AbortController();
  let hasStarted = false;
  const runJob = (executor: SqlExecutor): Promise<ImportReport> => {
    hasStarted = true;
    return new ImportJob(executor, request).run();
  };
  try {
    return await runWithAbortListener(
      request.signal,
      () => !hasStarted && queueController.abort(),
      () => connection.runExclusive(runJob, queueController.signal),
    );
  } catch (error) {
    return new ImportTally().createReport('rolledBack', error);
  }
}
