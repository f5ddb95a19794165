import fc from 'fast-check';
import type { StatementResult } from '../../../modules/database-driver/src';
import { sqlFragments } from '../../../test/setup/sqlFragments';
import { mariadbPlan } from './mariadbPlan';

test('every table of a join is read although the key `table` repeats', () => {
  const tables = fc.record({ target: fc.string({ minLength: 1 }), detail: sqlFragments, rowCount: fc.nat() });
  const property = fc.property(fc.array(tables), (children) => {
    const properties = children.map(
      ({ target, detail, rowCount }) =>
        `"table": ${JSON.stringify({ table_name: target, attached_condition: detail, rows: rowCount })}`,
    );
    const result = { rows: [[`{"query_block": {${properties.join()}}}`]] } as StatementResult;

    expect(mariadbPlan.explainFormat.parsePlan(result).roots).toMatchObject([{ operation: 'Select', children }]);
  });

  fc.assert(property, { seed: 1 });
});
