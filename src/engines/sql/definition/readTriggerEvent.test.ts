import fc from 'fast-check';
import { sqlFragments } from '../../../../test/setup/sqlFragments';
import { getSqlDialect } from '../../getSqlDialect';
import { readTriggerEvent } from './readTriggerEvent';

test('the event is found after any quoted name', () => {
  const { quoteIdentifier, syntax } = getSqlDialect('sqlite');
  const property = fc.property(sqlFragments.map(quoteIdentifier), (name) => {
    const sql = `CREATE TRIGGER ${name} AFTER INSERT ON ${name} BEGIN SELECT 1; END`;

    expect(readTriggerEvent(sql, syntax)).toBe('AFTER INSERT');
  });

  fc.assert(property, { seed: 1 });
});
