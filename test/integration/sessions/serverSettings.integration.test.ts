import { createTestDatabase } from '../../servers/createTestDatabase';
import { getSharedServers } from '../../servers/getSharedServers';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { openTestSession } from '../../setup/sessions/openTestSession';
import { queryRows } from '../../setup/sessions/queryRows';
import { getTlsOptions } from '../../setup/sessions/routes';

test('a MariaDB session overrides the server’s defaults', async () => {
  const server = await startDatabaseServer('mariadb', {
    extraArguments: ['--character-set-server=latin1', '--skip-character-set-client-handshake', '--autocommit=0'],
  });
  const { session } = await openTestSession(server);

  expect(await queryRows(session.browse, 'SELECT @@character_set_client, @@autocommit')).toEqual([['utf8mb4', '1']]);
});

test('checking the connection keeps an open MULTI while Redis accepts no further client', async () => {
  const server = await startDatabaseServer('redis', { certificate: getSharedServers().certificate });
  const database = await createTestDatabase('redis', { server });
  const { session } = await openTestSession(database, getTlsOptions(server));
  await session.editor.runRedisCommands([['MULTI'], ['INCR', 'visits']]);
  await database.runCommand('CONFIG', 'SET', 'maxclients', 1);

  await session.reconnect();

  expect(await session.editor.runRedisCommands([['EXEC']])).toEqual([[{ integer: '1' }]]);
});
