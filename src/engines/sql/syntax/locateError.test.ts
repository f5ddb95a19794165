import fc from 'fast-check';
import type { DriverError } from '../../../../modules/database-driver/src';
import { getSqlDialect } from '../../getSqlDialect';
import { locateError } from './locateError';

test.each([
  ['mysql', (name: string) => `Unknown column 'b.${name}' in 'field list'`],
  ['sqlite', (name: string) => `no such column: b.${name}`],
] as const)('%s: any column that a message names is found after its qualifier', (engine, formatMessage) => {
  const { quoteIdentifier, syntax } = getSqlDialect(engine);
  const names = fc.string({ unit: fc.constantFrom(...'aZ東 \'"`(),;'), minLength: 1 });
  const property = fc.property(names, (name) => {
    const prefix = `SELECT a.${quoteIdentifier(name)}, b.`;
    const error = { message: formatMessage(name) } as DriverError;

    expect(locateError(`${prefix}${quoteIdentifier(name)} FROM a, b`, error, syntax.lexer)?.start).toBe(prefix.length);
  });

  fc.assert(property, { seed: 1 });
});
