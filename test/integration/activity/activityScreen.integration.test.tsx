import { screen } from '@testing-library/react-native';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { startProxy } from '../../servers/startProxy';
import { connectSqlClient, startLockWait } from '../../setup/activity/startLockWait';
import { pressButtons } from '../../setup/pressButtons';
import { renderWorkspace } from '../../setup/renderWorkspace';

test('declining the confirmation terminates nothing', async () => {
  const database = await createTestDatabase('postgresql');
  const { blocker } = await startLockWait(database);
  const { user } = await renderWorkspace(database);

  await pressButtons(user, 'Activity', `Operation #${blocker.id}`, 'Terminate connection', 'Leave it');

  expect(await blocker.runSql('SELECT balance FROM accounts')).toEqual([['1']]);
});

test('the list is live again after Reconnect', async () => {
  const database = await createTestDatabase('postgresql');
  const proxy = await startProxy(database);
  const { user } = await renderWorkspace(database, { port: proxy.port });
  await pressButtons(user, 'Activity');
  await screen.findByText('Live');
  proxy.resetConnections();
  await screen.findByText('Paused');

  await pressButtons(user, 'Reconnect');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('a copied statement has its password masked', async () => {
  const database = await createTestDatabase('postgresql');
  const client = await connectSqlClient(database);
  await client.runSql('BEGIN', "CREATE USER uncommitted PASSWORD 'hunter2'");
  const { user, services } = await renderWorkspace(database);

  await pressButtons(user, 'Activity', `Operation #${client.id}`, 'Copy');

  expect(await services.clipboard.getText()).toBe("CREATE USER uncommitted PASSWORD '********'");
});
