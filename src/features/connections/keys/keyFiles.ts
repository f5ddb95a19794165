import type { DatabaseDriver, PublicKeyDetails } from '../../../../modules/database-driver/src';
import { AppError } from '../../../errors/AppError';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import type { CertificateFile } from '../../../storage/Profile';
import { assertByteCount, type TextFile } from '../pickTextFile';

export const MAX_KEY_BYTE_COUNT = 64 * 1024;
export const MAX_CERTIFICATE_BYTE_COUNT = 1024 ** 2;

const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[\w+/=\s]+-----END CERTIFICATE-----/g;
/** An encrypted key has another label or header lines, and does not match. */
const PLAIN_KEY_PATTERN = /-----BEGIN ((?:RSA |EC )?PRIVATE KEY)-----[\w+/=\s]+-----END \1-----/;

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

/** Keeps only the certificates, so that a key in the same file never reaches the profile. */
export function readCertificateFile({ fileName, text }: TextFile): CertificateFile {
  const certificates = text.match(CERTIFICATE_PATTERN);
  if (!certificates) throw new AppError('invalidCertificateFile', `${fileName} has no CERTIFICATE block`);
  return { fileName, pem: `${certificates.join('\n')}\n` };
}

export function findClientKey({ text }: TextFile): string | null {
  return PLAIN_KEY_PATTERN.exec(text)?.[0] ?? null;
}

export function readClientKeyFile(file: TextFile): string {
  const key = findClientKey(file);
  if (key === null) throw new AppError('invalidClientKeyFile', `${file.fileName} has no unencrypted PRIVATE KEY block`);
  return key;
}
