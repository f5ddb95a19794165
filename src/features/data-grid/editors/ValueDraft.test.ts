import type { Cell } from '../../../../modules/database-driver/src';
import { parseSqliteType } from '../../../engines/sqlite/sqliteTypes';
import { sqliteValues } from '../../../engines/sqlite/sqliteValues';
import { adaptColumnToCell, canIgnoreProblem, findInputRestriction, resolveDraft } from './ValueDraft';

function resolveSqliteText(typeName: string, initialCell: Cell, text: string) {
  const column = {
    ...parseSqliteType(typeName),
    name: 'value',
    isNullable: true,
    defaultExpression: null,
    identity: null,
    isGenerated: false,
  };
  return resolveDraft(sqliteValues, adaptColumnToCell(column, initialCell), { text }, initialCell);
}

test.each<[string, Cell, string, Cell]>([
  ['INTEGER', null, '12 ', { integer: '12' }],
  ['TEXT', null, ' 12 ', ' 12 '],
  ['', '5', '6', '6'],
  ['', { integer: '5' }, '6', { integer: '6' }],
  ['', null, '007', '007'],
  ['TEXT', { bytes: '/w==' }, '0x00 ff', { bytes: 'AP8=' }],
  ['BLOB', 'cafe', 'face', 'face'],
])('in a %j column that holds %j, the text %j becomes %j', (typeName, initialCell, text, expectedCell) => {
  expect(resolveSqliteText(typeName, initialCell, text)).toEqual({ cell: expectedCell, problem: null });
});

test('SQLite may store text in a number column', () => {
  expect(canIgnoreProblem(sqliteValues, resolveSqliteText('INTEGER', null, 'n/a'))).toBe(true);
});

test('a number that SQLite would round cannot be saved anyway', () => {
  expect(canIgnoreProblem(sqliteValues, resolveSqliteText('INTEGER', null, '9223372036854775809'))).toBe(false);
});

test('text with a NUL character is not put into a text input', () => {
  expect(findInputRestriction('before\0after')).toBe('hasNul');
});

test('text of more than 200,000 characters is not put into a text input', () => {
  expect(findInputRestriction('a'.repeat(200_001))).toBe('tooLarge');
});
