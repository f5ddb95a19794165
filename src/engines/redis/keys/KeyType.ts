/** The types that have a viewer and an editor, as TYPE names them. */
export const KEY_TYPES = ['string', 'hash', 'list', 'set', 'zset', 'stream'] as const;

export type KeyType = (typeof KEY_TYPES)[number];
export type CollectionType = Exclude<KeyType, 'string'>;

/** The reply of TYPE for a key that does not exist. */
export const MISSING_TYPE = 'none';

export function isKeyType(type: string | null): type is KeyType {
  return KEY_TYPES.some((keyType) => keyType === type);
}
