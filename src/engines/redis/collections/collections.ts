import type { CollectionType } from '../keys/KeyType';
import type { Collection } from './Collection';
import { hashCollection } from './hashCollection';
import { listCollection } from './listCollection';
import { setCollection } from './setCollection';
import { sortedSetCollection } from './sortedSetCollection';
import { streamCollection } from './streamCollection';

export const COLLECTIONS: Record<CollectionType, Collection> = {
  hash: hashCollection,
  list: listCollection,
  set: setCollection,
  zset: sortedSetCollection,
  stream: streamCollection,
};
