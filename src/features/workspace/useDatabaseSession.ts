import { type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { DatabaseSession } from '../../sessions/DatabaseSession';
import { useSessions } from '../SessionsContext';
import { useStores } from '../StoresContext';

/** Keeps a session open while the caller is mounted, and ties the queries that have its id in their key to it. */
export function useDatabaseSession(profileId: string): DatabaseSession | null {
  const sessions = useSessions();
  const { profiles } = useStores();
  const queryClient = useQueryClient();
  const [openSession, setOpenSession] = useState<DatabaseSession | null>(null);

  useEffect(() => {
    const profile = profiles.find(profileId);
    if (profile?.kind !== 'database') throw new Error(`profileId ${profileId} is not a database profile`);
    const session = sessions.openDatabase(profile);
    const isSessionQuery = (query: Query): boolean => query.queryKey.includes(session.id);

    const unsubscribe = session.state.subscribe(({ status }, previous) => {
      if (status !== 'connected' || previous.status === 'connected') return;
      void queryClient.invalidateQueries({
        predicate: (query) => isSessionQuery(query) && query.state.status === 'error',
      });
    });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Connecting is a side effect, so render cannot create it.
    setOpenSession(session);

    return () => {
      unsubscribe();
      void session.close();
      queryClient.removeQueries({ predicate: isSessionQuery });
    };
  }, [profileId, profiles, queryClient, sessions]);

  return openSession;
}
