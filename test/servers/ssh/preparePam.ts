import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SshAccount } from './createSshAccount';
import { findLibrary } from './findLibrary';

/**
 * Writes a private PAM configuration that asks for the password and then, if there are any, for one of `oneTimeCodes`.
 * Returns the variables with which pam_wrapper shows it to sshd.
 */
export async function preparePam(
  directory: string,
  account: SshAccount,
  oneTimeCodes: string[],
): Promise<Record<string, string>> {
  const passwordsPath = join(directory, 'passwords');
  const passwordModule = `${findLibrary('pam_wrapper/pam_matrix.so')} passdb=${passwordsPath}`;
  const rules = [
    `auth requisite ${passwordModule}`,
    'account required pam_permit.so',
    'session required pam_permit.so',
  ];
  await writeFile(passwordsPath, `${account.username}:${account.password}:sshd\n`);

  if (oneTimeCodes.length > 0) {
    // The module reads a TOTP secret and its options, then emergency codes that work once each.
    const codesPath = join(directory, 'one-time-codes');
    await rm(codesPath, { force: true });
    await writeFile(codesPath, ['A'.repeat(26), '" TOTP_AUTH', ...oneTimeCodes, ''].join('\n'), { mode: 0o600 });
    rules.push(`auth required ${findLibrary('security/pam_google_authenticator.so')} secret=${codesPath}`);
  }

  const serviceDirectory = join(directory, 'pam.d');
  await mkdir(serviceDirectory, { recursive: true });
  await writeFile(join(serviceDirectory, 'sshd'), `${rules.join('\n')}\n`);
  return {
    LD_PRELOAD: `${account.environment.LD_PRELOAD} ${findLibrary('libpam_wrapper.so')}`,
    PAM_WRAPPER: '1',
    PAM_WRAPPER_SERVICE_DIR: serviceDirectory,
  };
}
