import type { Cell, Statement, StatementResult } from '../../../../modules/database-driver/src';
import { decodeBase64, decodeUtf8 } from '../../../encoding/bytes';
import { getCellText, isBytesCell } from '../../../encoding/cells';
import { runStatements, type SqlExecutor } from '../SqlExecutor';

/** A row of a metadata query, read by column name. */
export class ResultRecord {
  private readonly columnIndexes: Map<string, number>;
  private readonly cells: Cell[];

  constructor(columnIndexes: Map<string, number>, cells: Cell[]) {
    this.columnIndexes = columnIndexes;
    this.cells = cells;
  }

  /** Returns null for SQL NULL and for a column that this server version does not have. */
  findText(columnName: string): string | null {
    const cell = this.cells[this.columnIndexes.get(columnName) ?? -1] ?? null;
    if (cell === null) return null;
    // MySQL declares some text columns of information_schema as binary.
    return (isBytesCell(cell) ? decodeUtf8(decodeBase64(cell.bytes)) : null) ?? getCellText(cell);
  }

  getText(columnName: string): string {
    return this.findText(columnName) ?? '';
  }

  findNumber(columnName: string): number | null {
    const text = this.findText(columnName);
    return text === null ? null : Number(text);
  }

  getBoolean(columnName: string): boolean {
    const text = this.findText(columnName);
    return text === 't' || text === '1';
  }

  /** Reads a JSON array of strings. SQL NULL is the empty list. */
  getList(columnName: string): string[] {
    return JSON.parse(this.findText(columnName) ?? '[]') as string[];
  }
}

export function readRecords(result: StatementResult | undefined): ResultRecord[] {
  if (!result) return [];
  const columnIndexes = new Map(result.columns.map((column, index) => [column.name, index]));
  return result.rows.map((cells) => new ResultRecord(columnIndexes, cells));
}

/** Runs named metadata statements as one batch, without a row cap. An undefined statement has no records. */
export async function queryRecords<Name extends string>(
  executor: SqlExecutor,
  statements: Record<Name, Statement | undefined>,
): Promise<Record<Name, ResultRecord[]>> {
  const namedStatements = Object.entries<Statement | undefined>(statements);
  const batch = namedStatements.flatMap(([, statement]) => statement ?? []);
  const results = await runStatements(executor, batch);
  const entries = namedStatements.map(([name, statement]) => [
    name,
    readRecords(statement && results[batch.indexOf(statement)]),
  ]);
  return Object.fromEntries(entries) as Record<Name, ResultRecord[]>;
}
