import { useQueryClient } from '@tanstack/react-query';
import type { RedisString } from '../../../../modules/database-driver/src';
import type { WriteTarget } from '../../../engines/redis/edit/writeIfUnchanged';
import { formatName } from '../../../engines/redis/redisStrings';
import { useToast } from '../../../ui/useToast';
import { getKeyListsQueryKey, getKeyQueryKey } from '../redisQueries';
import { useRedisScope } from '../useRedisScope';

interface KeyWrite {
  key: RedisString;
  runWrite: (target: WriteTarget) => Promise<void>;
  successText: string;
  /** Only a new scan can tell which key lists match a new name. */
  createsName?: boolean;
}

/** Returns a function that writes and then reloads the key, also after a failure, which may mean that it changed. */
export function useWriteKey(): (write: KeyWrite) => Promise<void> {
  const scope = useRedisScope();
  const queryClient = useQueryClient();
  const { showSuccess } = useToast();

  return async ({ key, runWrite, successText, createsName }) => {
    try {
      await scope.session.browse.runExclusive((connection) => runWrite({ connection, key }));
      showSuccess(successText);
    } finally {
      if (createsName) void queryClient.invalidateQueries({ queryKey: getKeyListsQueryKey(scope) });
      const queryKey = getKeyQueryKey(scope, formatName(key));
      void queryClient.invalidateQueries({ queryKey });
      // Only the details are awaited: they update the key lists, and closing the key would cancel them.
      await queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }
  };
}
