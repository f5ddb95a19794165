import type { QueryOptions, QueryOutcome, Statement } from '../../modules/database-driver/src';
import { getSqlDialect } from '../engines/getSqlDialect';
import { assertReadOnlyMongodbCommand } from '../engines/mongodb/command/isReadOnlyCommand';
import { assertSupportedRedisCommand } from '../engines/redis/command/isBlockedCommand';
import { assertReadOnlyRedisCommand } from '../engines/redis/command/isReadOnlyCommand';
import type { SessionDialect } from '../engines/sql/SessionDialect';
import { assertReadOnlyScript } from '../engines/sql/syntax/isReadOnlyScript';
import type { DatabaseEngine } from '../storage/Profile';
import type { CommandExecutor } from './CommandExecutor';
import { type HiddenStatements, queryWithHiddenStatements } from './queryWithHiddenStatements';

export interface AccessPolicy {
  engine: DatabaseEngine;
  isReadOnly: boolean;
}

export function assertStatementsAllowed(policy: AccessPolicy, statements: readonly { sql: string }[]): void {
  if (!policy.isReadOnly) return;
  const { syntax } = getSqlDialect(policy.engine);
  for (const { sql } of statements) assertReadOnlyScript(sql, syntax);
}

function getHiddenStatements(dialect: SessionDialect, isReadOnly: boolean, isSetUp: boolean): HiddenStatements {
  const setupSql = isSetUp ? [] : [...dialect.setupSql, ...(isReadOnly ? dialect.readOnlySetupSql : [])];
  const { beforeSql, afterSql } = isReadOnly ? dialect.readOnlyGuard : { beforeSql: [], afterSql: [] };
  return { setupSql, getBeforeSql: (sql) => [...beforeSql, ...(dialect.getExactOutputSql?.(sql) ?? [])], afterSql };
}

/** Wraps the executor of one driver connection. Every request of a session passes through here. */
export function createGuardedExecutor(executor: CommandExecutor, policy: AccessPolicy): CommandExecutor {
  let isSetUp = false;

  async function runBatch(
    method: 'query' | 'explain',
    statements: Statement[],
    options?: QueryOptions,
  ): Promise<QueryOutcome> {
    assertStatementsAllowed(policy, statements);
    const dialect = getSqlDialect(policy.engine).session;
    const hiddenStatements = getHiddenStatements(dialect, policy.isReadOnly, isSetUp);
    // This option sends each statement on its own, so a lone one is still parsed as exactly one statement.
    const overrides = dialect.joinsBatches && statements.length === 1 ? { shouldContinueOnError: true } : {};

    async function sendBatch(batch: Statement[], batchOptions?: QueryOptions): Promise<QueryOutcome> {
      const batchOutcome = await executor[method](batch, { ...batchOptions, ...overrides });
      isSetUp = batchOutcome.errors.every((error) => error.statementIndex >= hiddenStatements.setupSql.length);
      return batchOutcome;
    }

    const outcome = await queryWithHiddenStatements({ query: sendBatch }, statements, hiddenStatements, options);
    if (!policy.isReadOnly || outcome.transactionStatus === 'idle') return outcome;
    // A batch stops at its first error, before the guard's own ROLLBACK.
    const { transactionStatus } = await executor.query([{ sql: 'ROLLBACK' }]);
    return { ...outcome, transactionStatus };
  }

  return {
    query: (statements, options) => runBatch('query', statements, options),
    explain: (statements, options) => runBatch('explain', statements, options),
    async runRedisCommands(commands, options) {
      commands.forEach(assertSupportedRedisCommand);
      if (policy.isReadOnly) commands.forEach(assertReadOnlyRedisCommand);
      return executor.runRedisCommands(commands, options);
    },
    async runMongodbCommand(command, options) {
      if (policy.isReadOnly) assertReadOnlyMongodbCommand(command.command);
      return executor.runMongodbCommand(command, options);
    },
  };
}
