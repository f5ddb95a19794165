import type { QueryOptions, QueryOutcome, Statement } from '../../modules/database-driver/src';
import { getSqlDialect } from '../engines/getSqlDialect';
import { assertReadOnlyScript } from '../engines/sql/syntax/isReadOnlyScript';
import { AppError } from '../errors/AppError';
import type { DatabaseEngine } from '../storage/Profile';
import type { CommandExecutor } from './CommandExecutor';
import { queryWithHiddenStatements } from './queryWithHiddenStatements';

export interface AccessPolicy {
  engine: DatabaseEngine;
  isReadOnly: boolean;
}

export function assertStatementsAllowed(policy: AccessPolicy, statements: readonly { sql: string }[]): void {
  if (!policy.isReadOnly) return;
  const { syntax } = getSqlDialect(policy.engine);
  for (const { sql } of statements) assertReadOnlyScript(sql, syntax);
}

function getSetupSql({ engine, isReadOnly }: AccessPolicy): string[] {
  const { setupSql, readOnlySetupSql } = getSqlDialect(engine).session;
  return isReadOnly ? [...setupSql, ...readOnlySetupSql] : setupSql;
}

function assertWritable({ engine, isReadOnly }: AccessPolicy): void {
  if (isReadOnly) throw new AppError('readOnlyProfile', `the ${engine} command is not classified as a read`);
}

/** Wraps the executor of one driver connection. Every request of a session passes through here. */
export function createGuardedExecutor(executor: CommandExecutor, policy: AccessPolicy): CommandExecutor {
  let isSetUp = false;

  async function query(statements: Statement[], options?: QueryOptions): Promise<QueryOutcome> {
    assertStatementsAllowed(policy, statements);
    const setupSql = isSetUp ? [] : getSetupSql(policy);
    const guard = policy.isReadOnly
      ? getSqlDialect(policy.engine).session.readOnlyGuard
      : { beforeSql: [], afterSql: [] };

    async function sendBatch(batch: Statement[], batchOptions?: QueryOptions): Promise<QueryOutcome> {
      const batchOutcome = await executor.query(batch, batchOptions);
      isSetUp = batchOutcome.errors.every((error) => error.statementIndex >= setupSql.length);
      return batchOutcome;
    }

    const outcome = await queryWithHiddenStatements({ query: sendBatch }, statements, { setupSql, ...guard }, options);
    if (!policy.isReadOnly || outcome.transactionStatus === 'idle') return outcome;
    // A batch stops at its first error, before the guard's own ROLLBACK.
    const { transactionStatus } = await executor.query([{ sql: 'ROLLBACK' }]);
    return { ...outcome, transactionStatus };
  }

  return {
    query,
    async runRedisCommands(commands, options) {
      assertWritable(policy);
      return executor.runRedisCommands(commands, options);
    },
    async runMongodbCommand(command, options) {
      assertWritable(policy);
      return executor.runMongodbCommand(command, options);
    },
  };
}
