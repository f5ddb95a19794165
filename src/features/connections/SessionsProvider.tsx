import { type ReactNode, useEffect, useState } from 'react';
import { DatabaseDriver } from '../../../modules/database-driver/src';
import { useServices } from '../../services/ServicesContext';
import { createSessionManager } from '../../sessions/createSessionManager';
import { SessionsContext } from '../SessionsContext';
import { useStores } from '../StoresContext';
import { createPromptQueue } from './prompts/createPromptQueue';
import { SessionPrompts } from './SessionPrompts';

export function SessionsProvider({ children }: { children: ReactNode }): ReactNode {
  const { driverTransport, files, lifecycle } = useServices();
  const stores = useStores();
  const [queue] = useState(createPromptQueue);
  const [sessions] = useState(() =>
    createSessionManager({ driver: new DatabaseDriver(driverTransport), files, stores, prompts: queue.prompts }),
  );
  useEffect(() => sessions.watchLifecycle(lifecycle), [sessions, lifecycle]);
  // Android unmounts the app and keeps its process when it recreates the activity, as after a change of text size.
  useEffect(() => () => sessions.shells.closeAllShells(), [sessions]);

  return (
    <SessionsContext value={sessions}>
      {children}
      <SessionPrompts queue={queue} />
    </SessionsContext>
  );
}
