import { userInfo } from 'node:os';
import { runProgram } from './runProgram';

const NOBODY_ID = 65534;
const { uid, gid } = userInfo();

export const IS_ROOT = uid === 0;

/** PostgreSQL and PgBouncer refuse to run as root, and a test shell should not be root's. */
export const UNPRIVILEGED_USER = IS_ROOT ? { uid: NOBODY_ID, gid: NOBODY_ID } : { uid, gid };

export async function grantToUnprivilegedUser(directory: string): Promise<void> {
  if (IS_ROOT) await runProgram('chown', ['-R', `${NOBODY_ID}:${NOBODY_ID}`, directory]);
}
