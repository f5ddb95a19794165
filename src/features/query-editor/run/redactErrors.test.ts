import fc from 'fast-check';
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

test.each([
  ['MySQL', (text: string) => `syntax to use near 'BY '${text}' x' at line 1`],
  ['PostgreSQL', (text: string) => `syntax error at or near "'${text}'"`],
  ['SQLite', (text: string) => `near "'${text}'": syntax error`],
])('no punctuation around a password keeps it in a %s syntax error', (_engine, formatMessage) => {
  const punctuation = fc.string({ unit: fc.constantFrom(...`'"!. x`), maxLength: 4 });
  const property = fc.property(punctuation, punctuation, (prefix, suffix) => {
    const message = formatMessage(`${prefix}hunter2${suffix}`);

    expect(removeUnknownQuotations(message, "ALTER USER ann BY '********' x")).not.toContain('hunter2');
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an error raised while rows were read is described by its code only', () => {
  const error = new DriverError({ code: 'server', engineCode: 'P0001', message: 'balance of Ann is 12.50' });

  expect(describeFailureWithoutRows({ error }, 'SELECT check_balances()')).toBe('P0001');
});
