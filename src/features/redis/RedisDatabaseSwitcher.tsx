import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatabasePicker } from '../workspace/DatabasePicker';
import { getDatabasesQuery } from './redisQueries';
import { useRedisScope } from './useRedisScope';

export function RedisDatabaseSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('redis');
  const scope = useRedisScope();
  const query = useQuery(getDatabasesQuery(scope));
  const keyCounts = new Map(query.data?.map(({ index, keyCount }) => [String(index), keyCount]));

  function describeDatabase(name: string): { label: string; subtitle?: string } {
    const count = keyCounts.get(name);
    return { label: `db${name}`, subtitle: count ? t('keys.count', { count }) : undefined };
  }

  return (
    <DatabasePicker
      names={[...keyCounts.keys()]}
      selectedName={String(scope.databaseIndex)}
      query={query}
      describeDatabase={describeDatabase}
      onClose={onClose}
    />
  );
}
