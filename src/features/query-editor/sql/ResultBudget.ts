import type { Cell, StatementResult } from '../../../../modules/database-driver/src';
import { isBytesCell } from '../../../encoding/cells';
import { RESULT_ROW_LIMIT } from '../run/Run';
import type { ScriptResult } from './SqlOutput';

const RUN_BYTE_LIMIT = 128 * 1024 * 1024;
/** Counted for each cell, because a NULL or a number takes memory too. */
const CELL_OVERHEAD_BYTE_COUNT = 32;

function estimateByteCount(cell: Cell): number {
  const value = isBytesCell(cell) ? cell.bytes : cell;
  return CELL_OVERHEAD_BYTE_COUNT + (typeof value === 'string' ? value.length : 0);
}

/** Bounds the rows that one run keeps. They are dropped on arrival, because a driver's limit can stop a statement. */
export class ResultBudget {
  private remainingByteCount = RUN_BYTE_LIMIT;

  limitRows({ rows, isTruncated }: StatementResult): Pick<ScriptResult, 'rows' | 'isTruncated' | 'isOverBudget'> {
    const cappedRows = rows.slice(0, RESULT_ROW_LIMIT);
    for (const [index, row] of cappedRows.entries()) {
      const byteCount = row.reduce((total, cell) => total + estimateByteCount(cell), 0);
      if (byteCount > this.remainingByteCount) {
        return { rows: rows.slice(0, index), isTruncated: true, isOverBudget: true };
      }
      this.remainingByteCount -= byteCount;
    }
    return { rows: cappedRows, isTruncated: isTruncated || rows.length > RESULT_ROW_LIMIT, isOverBudget: false };
  }
}
