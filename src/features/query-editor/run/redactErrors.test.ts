import { DriverError } from '../../../../modules/database-driver/src';
import { describeFailureWithoutRows, removeUnknownQuotations } from './redactErrors';

test.each([
  ['column "totl" does not exist', 'column "totl" does not exist'],
  ["Table 'ledger' doesn't exist", "Table 'ledger' doesn't exist"],
  ["Duplicate entry 'o'clock' for key 'ledger'", 'Duplicate entry …'],
  ["syntax to use near ''hunter2' x' at line 1", 'syntax to use near …'],
])('%s becomes %s', (message, expected) => {
  expect(removeUnknownQuotations(message, 'SELECT totl FROM ledger')).toBe(expected);
});

test('an error raised while rows were read is described by its code only', () => {
  const error = new DriverError({ code: 'server', engineCode: 'P0001', message: 'balance of Ann is 12.50' });

  expect(describeFailureWithoutRows({ error }, 'SELECT check_balances()')).toBe('P0001');
});
