/** Returns, in hex, four bytes of seconds since the epoch and eight of the random bytes of a version 4 `uuid`. */
export function createObjectId(uuid: string): string {
  const secondsHex = Math.floor(Date.now() / 1000).toString(16);
  return secondsHex.padStart(8, '0') + uuid.slice(0, 4) + uuid.slice(-12);
}
