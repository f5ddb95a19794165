import { setTimeout } from 'node:timers/promises';
import type { Operation, StopAction, StopOperation } from '../../../src/engines/activity/Activity';
import { loadActivity, stopOperation } from '../../../src/features/activity/activityRequests';
import type { DatabaseSession } from '../../../src/sessions/DatabaseSession';

/** InnoDB refreshes its list of transactions only after 100 ms in which nobody has read it. */
const POLL_INTERVAL_MS = 250;
const MAX_ATTEMPT_COUNT = 120;

export async function waitForOperation(
  session: DatabaseSession,
  isMatch: (operation: Operation) => unknown,
): Promise<Operation> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const operation = (await loadActivity(session)).operations.find(isMatch);
    await setTimeout(POLL_INTERVAL_MS);
    if (operation) return operation;
  }
  throw new Error(`no operation matched in ${MAX_ATTEMPT_COUNT} attempts: ${isMatch}`);
}

/** Waits until a matching operation offers `action`. */
export async function waitForStopAction(
  session: DatabaseSession,
  action: StopAction,
  isMatch: (operation: Operation) => unknown,
): Promise<StopOperation> {
  const { actions } = await waitForOperation(session, (operation) => isMatch(operation) && operation.actions[action]);
  const stop = actions[action];
  if (!stop) throw new Error(`the operation has no action ${action}`);
  return stop;
}

/** Returns the call that confirming `action` on a matching operation makes. */
export async function prepareStop(
  session: DatabaseSession,
  action: StopAction,
  isMatch: (operation: Operation) => unknown,
): Promise<() => Promise<boolean>> {
  const stop = await waitForStopAction(session, action, isMatch);
  return () => stopOperation(session, stop);
}
