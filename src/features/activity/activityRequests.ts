import type { Activity, ActivityExecutor, ActivitySource, StopOperation } from '../../engines/activity/Activity';
import { findActivitySource } from '../../engines/activity/findActivitySource';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { DatabaseSession } from '../../sessions/DatabaseSession';

function getActivitySource({ profile }: DatabaseSession): ActivitySource {
  const source = findActivitySource(profile.engine);
  if (!source) throw new Error(`session must have a server engine, received ${profile.engine}`);
  return source;
}

/** A server at its connection limit refuses the monitor connection, and is then reached through the browse one. */
async function runMonitorTask<Result>(
  session: DatabaseSession,
  task: (executor: ActivityExecutor) => Promise<Result>,
): Promise<Result> {
  let hasStarted = false;
  try {
    return await session.monitor.runExclusive((connection) => {
      hasStarted = true;
      return task(connection);
    });
  } catch (error) {
    if (hasStarted || hasErrorCode(error, 'cancelled')) throw error;
    return session.browse.runExclusive(task);
  }
}

export function loadActivity(session: DatabaseSession): Promise<Activity> {
  return runMonitorTask(session, getActivitySource(session).loadActivity);
}

export async function loadDatabaseSize(session: DatabaseSession): Promise<number | null> {
  const source = getActivitySource(session);
  return source.loadDatabaseSize ? runMonitorTask(session, source.loadDatabaseSize) : null;
}

/** Resolves false when the operation had already ended. */
export function stopOperation(session: DatabaseSession, stop: StopOperation): Promise<boolean> {
  return runMonitorTask(session, stop);
}

export function closeMonitorConnection(session: DatabaseSession): void {
  session.monitor.cancel();
  void session.monitor.close();
}
