import type { Cell } from '../../../../modules/database-driver/src';
import { getCellText } from '../../../encoding/cells';
import type { FilterCondition } from '../../../engines/sql/page/Filter';

export function createCellCondition(columnName: string, cell: Cell): FilterCondition {
  if (cell === null) return { columnName, operator: 'IS NULL', value: '' };
  return { columnName, operator: '=', value: getCellText(cell), cell };
}
