import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { runProgram } from '../../servers/process/runProgram';
import { readServerLog } from '../../servers/readServerLog';
import { createSshKey, type SshKey } from '../../servers/ssh/createSshKey';
import { type OpensshServer, startOpenssh } from '../../servers/startOpenssh';
import { createTemporaryDirectory } from '../../setup/createTemporaryDirectory';
import { createTestDriver } from '../../setup/createTestDriver';
import { connectSsh } from './connectSsh';

const passphrase = 'grün key 7';

async function createPuttyKey(version: number): Promise<SshKey> {
  const key = await createSshKey();
  const directory = createTemporaryDirectory();
  await writeFile(join(directory, 'passphrase'), passphrase);
  const formatArguments = ['--ppk-param', `version=${version}`, '--new-passphrase', 'passphrase'];
  await runProgram('puttygen', [key.privateKeyPath, ...formatArguments, '-o', 'key.ppk'], { cwd: directory });
  return { ...key, privateKey: await readFile(join(directory, 'key.ppk'), 'utf8') };
}

async function createPkcs8Text(encryptionArguments: string[]): Promise<string> {
  const { privateKeyPath } = await createSshKey({ type: 'ecdsa', format: 'PKCS8' });
  const conversionArguments = ['pkcs8', '-topk8', '-in', privateKeyPath, '-passout', `pass:${passphrase}`];
  return runProgram('openssl', [...conversionArguments, ...encryptionArguments]);
}

async function createOpensshText(cipher: string): Promise<string> {
  const { privateKeyPath } = await createSshKey();
  await runProgram('ssh-keygen', ['-p', '-f', privateKeyPath, '-N', passphrase, '-Z', cipher]);
  return readFile(privateKeyPath, 'utf8');
}

describe.each([
  ['Ed25519 key in OpenSSH format', () => createSshKey({ passphrase })],
  ['RSA key in OpenSSH format', () => createSshKey({ type: 'rsa', passphrase })],
  ['RSA key in PEM format', () => createSshKey({ type: 'rsa', format: 'PEM', passphrase })],
  ['ECDSA key in PKCS#8 format', () => createSshKey({ type: 'ecdsa', format: 'PKCS8', passphrase })],
  ['key in PuTTY 2 format', () => createPuttyKey(2)],
  ['key in PuTTY 3 format', () => createPuttyKey(3)],
])('an encrypted %s', (_, createKey) => {
  let key: SshKey;
  let server: OpensshServer;

  beforeAll(async () => {
    key = await createKey();
    server = await startOpenssh({ authMethods: ['publickey'], authorizedKeys: [key.publicKey] });
  });

  test('authenticates with its passphrase', async () => {
    const connection = await connectSsh(server, { privateKey: key.privateKey, passphrase });

    expect(connection.serverVersion).toMatch(/^OpenSSH_/);
  });

  test('reports a wrong passphrase', async () => {
    const connection = connectSsh(server, { privateKey: key.privateKey, passphrase: 'wrong' });

    await expect(connection).rejects.toMatchObject({ code: 'passphraseIncorrect' });
  });

  test('reports a missing passphrase', async () => {
    const connection = connectSsh(server, { privateKey: key.privateKey });

    await expect(connection).rejects.toMatchObject({ code: 'passphraseRequired' });
  });

  test('has the fingerprint that ssh-keygen prints, with any indentation and line ending', async () => {
    const driver = createTestDriver();
    const lineBreaks = fc.stringMatching(/^\r?\n[ \t]{0,4}$/);

    const property = fc.asyncProperty(lineBreaks, async (lineBreak) => {
      const details = await driver.inspectPrivateKey(`\n${key.privateKey}`.replace(/\r?\n/g, lineBreak), passphrase);

      expect(details.fingerprint).toBe(key.fingerprint);
    });
    await fc.assert(property, { seed: 1, numRuns: 4 });
  });

  test('causes no panic with any character replaced', async () => {
    const driver = createTestDriver();
    const offsets = fc.noBias(fc.nat(key.privateKey.length - 1));

    const property = fc.asyncProperty(offsets, fc.constantFrom('', 'A', '/', '\n', 'é'), async (offset, text) => {
      const damagedKey = key.privateKey.slice(0, offset) + text + key.privateKey.slice(offset + 1);

      await expect(driver.inspectPrivateKey(damagedKey)).rejects.not.toMatchObject({ code: 'internal' });
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('with RSA host and user keys', () => {
  let serverLog: string;

  beforeAll(async () => {
    const key = await createSshKey({ type: 'rsa' });
    const server = await startOpenssh({ authMethods: ['publickey'], hostKeys: [key], authorizedKeys: [key.publicKey] });
    const { driver, connectionId } = await connectSsh(server, { privateKey: key.privateKey });
    await driver.ping(connectionId);
    serverLog = readServerLog(server);
  });

  test('the host signs with SHA-2', () => {
    expect(serverLog).toContain('host key algorithm: rsa-sha2-512');
  });

  test('the user signs with SHA-2', () => {
    expect(serverLog).toContain('attempting public key rsa-sha2-512');
  });
});

test('a generated key pair authenticates', async () => {
  const { privateKey, publicKey } = await createTestDriver().generateKeyPair('phone');
  const server = await startOpenssh({ authMethods: ['publickey'], authorizedKeys: [publicKey] });

  const connection = await connectSsh(server, { privateKey });

  expect(connection.serverVersion).toMatch(/^OpenSSH_/);
});

test('a line break in the comment does not split the generated public key', async () => {
  const { publicKey } = await createTestDriver().generateKeyPair('my\nphone');

  expect(publicKey).toMatch(/^ssh-ed25519 \S+ my phone$/);
});

describe('inspectPrivateKey', () => {
  test('reads a pasted key with a byte-order mark, indentation and trailing spaces', async () => {
    const { privateKey, publicKey, algorithm, fingerprint } = await createSshKey();

    const details = await createTestDriver().inspectPrivateKey(`\uFEFF  ${privateKey.replaceAll('\n', ' \r\n  ')}`);

    expect(details).toEqual({ publicKey, algorithm, fingerprint });
  });

  test('ignores a passphrase for an unencrypted key', async () => {
    const key = await createSshKey({ type: 'ecdsa', format: 'PEM' });

    const details = await createTestDriver().inspectPrivateKey(key.privateKey, passphrase);

    expect(details.fingerprint).toBe(key.fingerprint);
  });

  test.each([
    ['a public key', 'privateKeyIsPublic', async () => (await createSshKey()).publicKey],
    ['a truncated key', 'privateKeyInvalid', async () => (await createSshKey()).privateKey.slice(0, 150)],
    ['a 3DES OpenSSH key', 'privateKeyCipherUnsupported', () => createOpensshText('3des-cbc')],
    ['a 3DES PKCS#8 key', 'privateKeyCipherUnsupported', () => createPkcs8Text(['-v2', 'des3'])],
    ['a SHA-1 PKCS#8 key', 'privateKeyCipherUnsupported', () => createPkcs8Text(['-v2prf', 'hmacWithSHA1'])],
    ['other text', 'privateKeyInvalid', async () => 'shopping list'],
    [
      'an encrypted ECDSA key in PEM format',
      'privateKeyCipherUnsupported',
      async () => (await createSshKey({ type: 'ecdsa', format: 'PEM', passphrase })).privateKey,
    ],
  ])('rejects %s with %s', async (_, code, createText) => {
    await expect(createTestDriver().inspectPrivateKey(await createText(), passphrase)).rejects.toMatchObject({ code });
  });
});
