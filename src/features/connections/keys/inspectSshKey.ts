import type { DatabaseDriver, PublicKeyDetails } from '../../../../modules/database-driver/src';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import { assertByteCount } from '../pickTextFile';

export const MAX_KEY_BYTE_COUNT = 64 * 1024;

/** Returns the public part of an SSH key, or null when only its passphrase can reveal that. Throws for other text. */
export async function inspectSshKey(driver: DatabaseDriver, text: string): Promise<PublicKeyDetails | null> {
  assertByteCount(text.length, MAX_KEY_BYTE_COUNT);
  try {
    return await driver.inspectPrivateKey(text);
  } catch (error) {
    if (hasErrorCode(error, 'passphraseRequired')) return null;
    throw error;
  }
}
