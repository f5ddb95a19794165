import type { InfiniteData, QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { RedisString } from '../../../modules/database-driver/src';
import { describeKey, type KeyDetails } from '../../engines/redis/keys/describeKey';
import { fetchJsonValue } from '../../engines/redis/keys/fetchJsonValue';
import { fetchStringPage, type StringPage } from '../../engines/redis/keys/fetchStringPage';
import { listDatabases, type RedisDatabase } from '../../engines/redis/keys/listDatabases';
import type { KeyPage } from '../../engines/redis/keys/scanKeys';
import { parseName } from '../../engines/redis/redisStrings';
import type { RedisScope } from './useRedisScope';

/** The start of the query key of everything in the scope's database. */
export function getDatabaseQueryKey({ session, databaseIndex }: RedisScope): QueryKey {
  return ['redis', session.id, databaseIndex];
}

export function getKeyListsQueryKey(scope: RedisScope): QueryKey {
  return [...getDatabaseQueryKey(scope), 'keys'];
}

/** Identifies the details of a key, and starts the query keys of its pages. */
export function getKeyQueryKey(scope: RedisScope, keyId: string): QueryKey {
  return [...getDatabaseQueryKey(scope), 'key', keyId];
}

export function getDatabasesQuery(scope: RedisScope): UseQueryOptions<RedisDatabase[]> {
  return {
    queryKey: [...getDatabaseQueryKey(scope), 'databases'],
    queryFn: ({ signal }) => listDatabases(scope.session.browse, signal),
    gcTime: 0,
  };
}

/** Reading a key also updates its row in the key lists, which spares them a new scan after each edit. */
export function getKeyDetailsQuery(scope: RedisScope, keyId: string): UseQueryOptions<KeyDetails | null> {
  return {
    queryKey: getKeyQueryKey(scope, keyId),
    gcTime: 0,
    async queryFn({ client, signal }) {
      const details = await describeKey(scope.session.browse, parseName(keyId), signal);
      const updatePage = (page: KeyPage): KeyPage => ({
        ...page,
        items: page.items.flatMap((item) => (item.id === keyId ? (details ?? []) : item)),
      });
      client.setQueriesData<InfiniteData<KeyPage>>(
        { queryKey: getKeyListsQueryKey(scope), predicate: ({ state }) => !state.isInvalidated },
        (list) => list && { ...list, pages: list.pages.map(updatePage) },
      );
      return details;
    },
  };
}

export function getStringPageQuery(
  scope: RedisScope,
  { id, key }: KeyDetails,
  pageIndex: number,
): UseQueryOptions<StringPage> {
  return {
    queryKey: [...getKeyQueryKey(scope, id), 'string', pageIndex],
    queryFn: ({ signal }) => fetchStringPage(scope.session.browse, key, pageIndex, signal),
    gcTime: 0,
  };
}

export function getJsonValueQuery(scope: RedisScope, details: KeyDetails): UseQueryOptions<string> {
  return {
    queryKey: [...getKeyQueryKey(scope, details.id), 'json'],
    queryFn: ({ signal }) => fetchJsonValue(scope.session.browse, details, signal),
    gcTime: 0,
  };
}

export function listLoadedKeys(queryClient: QueryClient, scope: RedisScope): RedisString[] {
  return queryClient
    .getQueriesData<InfiniteData<KeyPage>>({ queryKey: getKeyListsQueryKey(scope) })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items.map(({ key }) => key));
}
