import { EMPTY_FILTER } from '../../engines/sql/page/Filter';
import { EMPTY_SELECTION, reduceSelection, type SelectionAction } from './reduceSelection';

const OPEN_ORDERS = { type: 'selectObject', object: { schemaName: 'public', name: 'orders' } } as const;
const OPEN_INVOICES = { type: 'selectObject', object: { schemaName: 'billing', name: 'invoices' } } as const;
const CLOSE = { type: 'closeObject' } as const;

function applyActions(...actions: SelectionAction[]) {
  return actions.reduce(reduceSelection, EMPTY_SELECTION);
}

test('selecting an object selects its schema', () => {
  expect(applyActions(OPEN_INVOICES).schemaName).toBe('billing');
});

test('closing an object that was reached along a foreign key returns to the previous object', () => {
  expect(applyActions(OPEN_ORDERS, { ...OPEN_INVOICES, filter: EMPTY_FILTER }, CLOSE)).toMatchObject({
    schemaName: 'public',
    visits: [{ name: 'orders' }],
  });
});

test('closing an object that was opened directly returns to the list of its schema', () => {
  expect(applyActions(OPEN_ORDERS, OPEN_INVOICES, CLOSE)).toMatchObject({ schemaName: 'billing', visits: [] });
});

test('selecting a schema closes the object', () => {
  expect(applyActions(OPEN_ORDERS, { type: 'selectSchema', schemaName: 'billing' }).visits).toEqual([]);
});

test('reopening an object is a new visit', () => {
  expect(applyActions(OPEN_ORDERS, CLOSE, OPEN_ORDERS).visits).toMatchObject([{ id: 2 }]);
});
