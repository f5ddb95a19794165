import type { JsonObject } from '../json/JsonValue';

/** Returns four bytes of seconds since the epoch, followed by eight of the random bytes of a version 4 `uuid`. */
export function createObjectId(uuid: string): JsonObject {
  const secondsHex = Math.floor(Date.now() / 1000).toString(16);
  return new Map([['$oid', secondsHex.padStart(8, '0') + uuid.slice(0, 4) + uuid.slice(-12)]]);
}
