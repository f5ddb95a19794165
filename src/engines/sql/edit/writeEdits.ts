import type { Statement, StatementError, StatementResult } from '../../../../modules/database-driver/src';
import { areCellsEqual } from '../../../encoding/cells';
import { buildStatement } from '../buildStatement';
import { readRecords } from '../catalog/queryRecords';
import type { SqlDialect } from '../SqlDialect';
import type { SqlExecutor } from '../SqlExecutor';
import { createLockTemplate, createWriteTemplate, type TableEdit } from './editTemplates';
import type { ColumnValue } from './RowEdit';

type EditProblem =
  | { kind: 'conflict'; currentValues: ColumnValue[] }
  | { kind: 'rowCountMismatch'; rowCount: number }
  | { kind: 'valueAltered'; warning: string }
  | { kind: 'statementFailed'; error: StatementError };

export type EditFailure = EditProblem & { editId: string };

interface WriteOutcome {
  failures: EditFailure[];
  /** The edits that were written to a table that cannot roll back. */
  durableEdits: TableEdit[];
}

interface Step {
  tableEdit: TableEdit;
  statement: Statement;
  isWrite: boolean;
  findProblem(result: StatementResult): EditProblem | null;
}

/**
 * The row is read again through the same path as the page and compared here. The engine's `=` would ignore case and
 * trailing spaces, round floats, and fail for types such as `json`.
 */
function createLockStep(dialect: SqlDialect, tableEdit: TableEdit): Step {
  return {
    tableEdit,
    statement: buildStatement(dialect, createLockTemplate(dialect, tableEdit)),
    isWrite: false,
    findProblem({ rows }) {
      if (rows.length !== 1) return { kind: 'rowCountMismatch', rowCount: rows.length };
      const currentValues = tableEdit.edit.oldValues.flatMap(({ columnName, value: oldValue }, index) => {
        const value = rows[0]?.[index] ?? null;
        return areCellsEqual(value, oldValue) ? [] : { columnName, value };
      });
      return currentValues.length > 0 ? { kind: 'conflict', currentValues } : null;
    },
  };
}

function createWriteSteps(dialect: SqlDialect, tableEdit: TableEdit): Step[] {
  const writeStep: Step = {
    tableEdit,
    statement: buildStatement(dialect, createWriteTemplate(dialect, tableEdit)),
    isWrite: true,
    findProblem: ({ affectedRowCount }) =>
      affectedRowCount === 1 ? null : { kind: 'rowCountMismatch', rowCount: affectedRowCount ?? 0 },
  };
  const { warningCheck } = dialect.edit;
  if (!warningCheck) return [writeStep];
  const warningStep: Step = {
    tableEdit,
    statement: { sql: warningCheck.sql },
    isWrite: false,
    findProblem(result) {
      const warning = warningCheck.findDataLoss(readRecords(result));
      return warning === null ? null : { kind: 'valueAltered', warning };
    },
  };
  return [writeStep, warningStep];
}

async function runSteps(executor: SqlExecutor, leadingStatements: Statement[], steps: Step[]): Promise<WriteOutcome> {
  const { results, errors } = await executor.query([...leadingStatements, ...steps.map((step) => step.statement)]);
  const failures = new Map<string, EditFailure>();
  const durableEdits: TableEdit[] = [];

  function recordFirstProblem({ tableEdit: { edit } }: Step, problem: EditProblem | null): void {
    if (problem && !failures.has(edit.id)) failures.set(edit.id, { ...problem, editId: edit.id });
  }

  for (const result of results) {
    const step = steps[result.statementIndex - leadingStatements.length];
    if (!step) continue;
    recordFirstProblem(step, step.findProblem(result));
    if (step.isWrite && result.affectedRowCount && !step.tableEdit.table.canRollBack) durableEdits.push(step.tableEdit);
  }
  for (const error of errors) {
    const step = steps[error.statementIndex - leadingStatements.length];
    if (!step) throw error;
    recordFirstProblem(step, { kind: 'statementFailed', error });
  }
  return { failures: [...failures.values()], durableEdits };
}

/**
 * Begins a transaction and writes `tableEdits` in one round trip. The caller commits if there are no failures and rolls
 * back otherwise. With a table that cannot roll back, conflicts are checked in a round trip of their own, and
 * `onBeforeDurableWrite` is called between the two.
 */
export async function writeEdits(
  executor: SqlExecutor,
  dialect: SqlDialect,
  tableEdits: TableEdit[],
  onBeforeDurableWrite: () => void,
): Promise<WriteOutcome> {
  const begin = { sql: dialect.edit.beginSql };
  const lockSteps = tableEdits
    .filter(({ edit }) => edit.operation !== 'insert')
    .map((tableEdit) => createLockStep(dialect, tableEdit));
  const writeSteps = tableEdits.flatMap((tableEdit) => createWriteSteps(dialect, tableEdit));
  if (tableEdits.every(({ table }) => table.canRollBack))
    return runSteps(executor, [begin], [...lockSteps, ...writeSteps]);

  const lockOutcome = await runSteps(executor, [begin], lockSteps);
  if (lockOutcome.failures.length > 0) return lockOutcome;
  onBeforeDurableWrite();
  return runSteps(executor, [], writeSteps);
}
