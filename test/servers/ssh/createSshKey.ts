import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../setup/createTemporaryDirectory';
import { runProgram } from '../process/runProgram';

export interface SshKey {
  privateKeyPath: string;
  privateKey: string;
  /** The line for authorized_keys. */
  publicKey: string;
  algorithm: string;
  /** As `ssh-keygen -l` prints it: `SHA256:` and unpadded base64. */
  fingerprint: string;
}

interface SshKeyOptions {
  type?: 'ed25519' | 'ecdsa' | 'rsa';
  passphrase?: string;
  /** The default is OpenSSH's own format. */
  format?: 'PEM' | 'PKCS8';
}

export async function createSshKey({ type = 'ed25519', passphrase = '', format }: SshKeyOptions = {}): Promise<SshKey> {
  const privateKeyPath = join(createTemporaryDirectory(), `id_${type}`);
  const publicKeyPath = `${privateKeyPath}.pub`;
  const formatArguments = format ? ['-m', format] : [];
  await runProgram('ssh-keygen', [
    '-t',
    type,
    '-N',
    passphrase,
    '-C',
    'test',
    '-f',
    privateKeyPath,
    ...formatArguments,
  ]);

  const publicKey = (await readFile(publicKeyPath, 'utf8')).trim();
  const [algorithm = ''] = publicKey.split(' ');
  const [, fingerprint = ''] = (await runProgram('ssh-keygen', ['-l', '-f', publicKeyPath])).split(' ');
  return { privateKeyPath, privateKey: await readFile(privateKeyPath, 'utf8'), publicKey, algorithm, fingerprint };
}
