import { mysqlValues } from '../../mysql/mysqlValues';
import type { Column } from '../catalog/Catalog';
import { findConditionProblem } from './findConditionProblem';

const TOTAL = { name: 'total', category: 'decimal', precision: 4, scale: 2 } as Column;

test.each([
  ['=', 'abc', { code: 'notNumber' }],
  ['=', '', { code: 'notNumber' }],
  ['IN', '1, x', { code: 'notNumber' }],
  ['<', '1000.001', null],
  ['LIKE', '1%', null],
] as const)('a number column with %s %j has the problem %j', (operator, value, expectedProblem) => {
  expect(findConditionProblem(mysqlValues, TOTAL, { columnName: 'total', operator, value })).toEqual(expectedProblem);
});
