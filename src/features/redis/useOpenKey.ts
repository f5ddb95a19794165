import type { RedisString } from '../../../modules/database-driver/src';
import { formatName } from '../../engines/redis/redisStrings';
import { dismissKeyboard } from '../../ui/dismissKeyboard';
import { useWorkspace } from '../workspace/WorkspaceContext';

export function useOpenKey(): (key: RedisString) => void {
  const { openObject } = useWorkspace();
  return (key) => {
    dismissKeyboard();
    openObject({ schemaName: '', name: formatName(key) });
  };
}
