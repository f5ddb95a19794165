import { AppError } from '../../../errors/AppError';
import type { CertificateFile } from '../../../storage/Profile';
import type { TextFile } from '../pickTextFile';

export const MAX_PEM_BYTE_COUNT = 1024 ** 2;

const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[\w+/=\s]+-----END CERTIFICATE-----/g;
/** An encrypted key has another label or header lines, and does not match. */
const PLAIN_KEY_PATTERN = /-----BEGIN ((?:RSA |EC )?PRIVATE KEY)-----[\w+/=\s]+-----END \1-----/;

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
