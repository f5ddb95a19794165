import type { Operation } from '../../engines/activity/Activity';
import { groupBy } from '../../engines/sql/catalog/groupBy';

export interface ListedOperation extends Operation {
  /** Lists the direct and indirect waiters. Only rendered rows call it, because each call can visit every wait. */
  listWaiterIds: () => string[];
}

const GROUP_NAMES = ['blocking', 'running', 'idle', 'listening', 'finished'] as const;

interface OperationGroup {
  name: (typeof GROUP_NAMES)[number];
  operations: ListedOperation[];
}

const STATE_GROUPS: Record<Operation['state'], OperationGroup['name']> = {
  running: 'running',
  waiting: 'running',
  unknown: 'running',
  idleInTransaction: 'idle',
  idle: 'idle',
  listening: 'listening',
  finished: 'finished',
};

function listWaiterIds(blockerId: string, waitsByBlockerId: Map<string, { waiterId: string }[]>): string[] {
  // A set's iterator also visits the entries that are added meanwhile, and each only once, even in a deadlock.
  const ids = new Set([blockerId]);
  for (const id of ids) waitsByBlockerId.get(id)?.forEach(({ waiterId }) => ids.add(waiterId));
  return [...ids].slice(1);
}

function getGroupName({ state, blockerIds }: Operation, hasWaiters: boolean): OperationGroup['name'] {
  return hasWaiters && blockerIds.length === 0 ? 'blocking' : STATE_GROUPS[state];
}

/** Puts the heads of the lock chains first. Each group starts with its longest operation. */
export function groupOperations(operations: Operation[]): OperationGroup[] {
  const waits = operations.flatMap(({ id, blockerIds }) =>
    blockerIds.map((blockerId) => ({ waiterId: id, blockerId })),
  );
  const waitsByBlockerId = groupBy(waits, (wait) => wait.blockerId);
  const listedOperations = operations
    .map((operation) => ({ ...operation, listWaiterIds: () => listWaiterIds(operation.id, waitsByBlockerId) }))
    .sort((first, second) => (second.durationMs ?? 0) - (first.durationMs ?? 0));
  const operationsByGroup = groupBy(listedOperations, (operation) =>
    getGroupName(operation, waitsByBlockerId.has(operation.id)),
  );
  return GROUP_NAMES.flatMap((name) => {
    const members = operationsByGroup.get(name);
    return members ? [{ name, operations: members }] : [];
  });
}
