import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import type { TestStep } from '../../../sessions/testProfile';
import type { ProfileSecrets } from '../../../storage/createProfileSecretStore';
import type { Profile } from '../../../storage/Profile';
import { useSessions } from '../../SessionsContext';

interface ProfileTestState {
  /** Null before the first test and after `clearTest`. */
  steps: TestStep[] | null;
  runTest(profile: Profile, secrets: ProfileSecrets): Promise<void>;
  /** Stops a running test and removes its steps. */
  clearTest(): void;
}

export function useProfileTest(): ProfileTestState {
  const sessions = useSessions();
  const services = useServices();
  const [steps, setSteps] = useState<TestStep[] | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const clearTest = useCallback(() => {
    controllerRef.current?.abort();
    setSteps(null);
  }, []);
  useEffect(() => clearTest, [clearTest]);

  async function runTest(profile: Profile, secrets: ProfileSecrets): Promise<void> {
    clearTest();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const finalSteps = await sessions
      .testProfile({ profile, secrets, signal, onProgress: (progress) => !signal.aborted && setSteps(progress) })
      .catch((error): TestStep[] => [{ profile, isHop: false, status: 'failed', error }]);
    if (signal.aborted) return;
    setSteps(finalSteps);
    services.playHaptic(finalSteps.at(-1)?.status === 'passed' ? 'success' : 'error');
  }

  return { steps, runTest, clearTest };
}
