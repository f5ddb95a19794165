import type { Operation } from '../../engines/activity/Activity';
import { groupOperations } from './groupOperations';

function createOperation(id: string, durationMs: number, blockerIds: string[] = []): Operation {
  return { id, state: blockerIds.length > 0 ? 'waiting' : 'running', text: null, durationMs, blockerIds, actions: {} };
}

function describeGroups(operations: Operation[]): string[] {
  return groupOperations(operations).map((group) => `${group.name}: ${group.operations.map(({ id }) => id)}`);
}

const LOCK_CHAIN = [createOperation('3', 900, ['2']), createOperation('2', 500, ['1']), createOperation('1', 5)];

test('operations are ordered from the longest', () => {
  const operations = [createOperation('1', 20), createOperation('2', 3000), createOperation('3', 100)];

  expect(describeGroups(operations)).toEqual(['running: 2,3,1']);
});

test('only the head of a lock chain is listed as blocking', () => {
  expect(describeGroups(LOCK_CHAIN)).toEqual(['blocking: 1', 'running: 3,2']);
});

test('a blocker counts the operations that wait for it through others', () => {
  expect(groupOperations(LOCK_CHAIN)[0]?.operations[0]?.listWaiterIds()).toEqual(['2', '3']);
});

test('both sides of a deadlock are listed', () => {
  expect(describeGroups([createOperation('1', 20, ['2']), createOperation('2', 10, ['1'])])).toEqual(['running: 1,2']);
});
