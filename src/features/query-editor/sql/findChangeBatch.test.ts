import { findChangeBatch } from './findChangeBatch';

const INSERT = 'INSERT INTO ledger VALUES (1)';

function getBatchSize(sqlList: string[]): number | undefined {
  const statements = sqlList.map((sql) => ({ sql }));
  return findChangeBatch(statements, 0)?.length;
}

test.each([
  'COMMIT',
  'CALL add_entry()',
  'DELETE FROM ledger RETURNING id',
  'DELETE FROM ledger; COMMIT',
  'UPDATE imports SET row_count = 0',
])('a batch ends before %s', (sql) => {
  expect(getBatchSize([INSERT, INSERT, INSERT, sql, INSERT])).toBe(3);
});

test('two changes are not a batch', () => {
  expect(getBatchSize([INSERT, INSERT])).toBeUndefined();
});

test('a batch has at most 100 statements', () => {
  expect(getBatchSize(Array(101).fill(INSERT))).toBe(100);
});

test('a batch has at most 250,000 characters', () => {
  expect(getBatchSize(Array(6).fill(INSERT.padEnd(50_000)))).toBe(5);
});
