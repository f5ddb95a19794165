import { getSharedServers } from '../../servers/getSharedServers';
import { startOpenssh } from '../../servers/startOpenssh';
import { connectSsh } from './connectSsh';

const ONE_TIME_CODE = '12345678';

function startOneTimeCodeServer() {
  return startOpenssh({ authMethods: ['keyboard-interactive'], oneTimeCodes: [ONE_TIME_CODE] });
}

test('a wrong password fails with a message that names the method and the user', async () => {
  await expect(connectSsh(getSharedServers().openssh, { password: 'wrong' })).rejects.toMatchObject({
    code: 'authenticationFailed',
    message: 'password authentication failed for user deploy',
  });
});

test('a server that takes only keys says so', async () => {
  const server = await startOpenssh({ authMethods: ['publickey'] });

  await expect(connectSsh(server)).rejects.toMatchObject({
    code: 'authenticationUnsupported',
    message: 'the server requires authentication by publickey',
  });
});

test.each(['publickey,password', 'password,publickey'])('a server that requires %s gets both', async (methods) => {
  const server = await startOpenssh({ configLines: [`AuthenticationMethods ${methods}`] });

  const connection = await connectSsh(server, { privateKey: server.userKey.privateKey });

  expect(connection.serverVersion).toMatch(/^OpenSSH_/);
});

test('a rejected key is reported instead of a password prompt', async () => {
  const server = await startOpenssh({ authMethods: ['publickey', 'keyboard-interactive'] });
  const { privateKey } = getSharedServers().openssh.userKey;

  await expect(connectSsh(server, { privateKey, password: undefined })).rejects.toMatchObject({
    code: 'authenticationFailed',
    message: 'publickey authentication failed for user deploy',
  });
});

describe('keyboard-interactive', () => {
  test('the saved password is sent without asking the user', async () => {
    const server = await startOpenssh({ authMethods: ['keyboard-interactive'] });
    const onChallenge = jest.fn();

    await connectSsh(server, { onChallenge });

    expect(onChallenge).not.toHaveBeenCalled();
  });

  test('a wrong saved password ends in an authentication error', async () => {
    const server = await startOpenssh({ authMethods: ['keyboard-interactive'] });

    await expect(connectSsh(server, { password: 'wrong' })).rejects.toMatchObject({ code: 'authenticationFailed' });
  });

  test('the user is asked only for the one-time code', async () => {
    const onChallenge = jest.fn().mockResolvedValue([ONE_TIME_CODE]);

    await connectSsh(await startOneTimeCodeServer(), { onChallenge });

    expect(onChallenge.mock.calls).toEqual([
      [{ name: '', instructions: '', prompts: [{ text: 'Verification code: ', isSecret: true }] }],
    ]);
  });

  test('dismissing the prompt cancels the connection', async () => {
    const connection = connectSsh(await startOneTimeCodeServer(), { onChallenge: async () => null });

    await expect(connection).rejects.toMatchObject({ code: 'cancelled' });
  });
});
