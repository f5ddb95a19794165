import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { createRequiredContext } from '../../services/createRequiredContext';

/** Resolves to true when the user agrees to leave. */
type LeaveGuard = () => Promise<boolean>;

/** Returns a function that removes the guard. */
type AddLeaveGuard = (guard: LeaveGuard) => () => void;

const [LeaveGuardContext, useAddLeaveGuard] = createRequiredContext<AddLeaveGuard>('LeaveGuardContext');
export { LeaveGuardContext };

/** While `guard` is set, it is asked before the workspace closes or switches to another database. */
export function useLeaveGuard(guard: LeaveGuard | null): void {
  const addLeaveGuard = useAddLeaveGuard();
  const runGuard = useEffectEvent(async () => (guard ? guard() : true));
  const isActive = guard !== null;
  useEffect(() => (isActive ? addLeaveGuard(() => runGuard()) : undefined), [addLeaveGuard, isActive]);
}

/** Holds the guards of a workspace and applies them to its screen. */
export function useLeaveGuardRegistry(): { addLeaveGuard: AddLeaveGuard; confirmLeave: LeaveGuard } {
  const [guards, setGuards] = useState<LeaveGuard[]>([]);

  const addLeaveGuard = useCallback<AddLeaveGuard>((guard) => {
    setGuards((current) => [...current, guard]);
    return () => setGuards((current) => current.filter((other) => other !== guard));
  }, []);

  const confirmLeave = useCallback(async () => {
    for (const guard of guards) {
      if (!(await guard())) return false;
    }
    return true;
  }, [guards]);

  useLeaveConfirmation(guards.length > 0 ? confirmLeave : null);
  return { addLeaveGuard, confirmLeave };
}
