import { randomUUID } from 'node:crypto';
import { createTestKeyValueStore } from '../../../../test/setup/services/createTestKeyValueStore';
import type { Table } from '../../../engines/sql/catalog/Catalog';
import { createPendingEditStore } from '../../../storage/createPendingEditStore';
import { RecordStorage } from '../../../storage/RecordStorage';
import { applyEdits } from './applyEdits';
import { countChanges } from './editList';
import { EditQueue } from './EditQueue';

const TABLE = {
  schemaName: 'public',
  name: 'tasks',
  primaryKey: ['id'],
  columns: [{ name: 'id' }, { name: 'title' }, { name: 'note' }],
} as Table;
const ROW = ['1', 'old', null];

function createQueues() {
  const store = createPendingEditStore(new RecordStorage(createTestKeyValueStore()));
  const createQueue = (databaseName: string) =>
    new EditQueue(store, { profileId: 'profile', databaseName }, randomUUID);
  const queue = createQueue('shop');
  queue.setCell(TABLE, ROW, 'title', 'new');
  return { queue, otherQueue: createQueue('archive') };
}

test('setting a cell back to its stored value removes the edit', () => {
  const { queue } = createQueues();

  queue.setCell(TABLE, ROW, 'title', 'old');

  expect(queue.listEdits()).toEqual([]);
});

test('undoing one cell keeps the other edits of its row', () => {
  const { queue } = createQueues();
  queue.setCell(TABLE, ROW, 'note', 'added');

  queue.undoCell(queue.listEdits()[0]!.id, 'title');

  expect(applyEdits(TABLE, [ROW], queue.listEdits())).toMatchObject([{ cells: ['1', 'old', 'added'] }]);
});

test('editing a cell again after a refresh keeps the value that was first read', () => {
  const { queue } = createQueues();

  queue.setCell(TABLE, ['1', 'theirs', null], 'title', 'newer');

  expect(queue.listEdits()).toMatchObject([{ oldValues: [{ value: 'old' }], newValues: [{ value: 'newer' }] }]);
});

test('an edit follows its row to another position', () => {
  const { queue } = createQueues();

  const rows = applyEdits(TABLE, [['2', 'other', null], ROW], queue.listEdits());

  expect(rows.map(({ cells }) => cells[1])).toEqual(['other', 'new']);
});

test('a deleted row counts as one change', () => {
  const { queue } = createQueues();

  queue.deleteRow(TABLE, ROW);

  expect(countChanges(queue.listEdits())).toBe(1);
});

test('restoring a deleted row brings back its edited cells', () => {
  const { queue } = createQueues();
  queue.deleteRow(TABLE, ROW);

  queue.removeEdits(queue.listEdits().filter(({ operation }) => operation === 'delete'));

  expect(applyEdits(TABLE, [ROW], queue.listEdits())).toMatchObject([{ cells: ['1', 'new', null] }]);
});

test('edits belong to one database', () => {
  expect(createQueues().otherQueue.listEdits()).toEqual([]);
});
