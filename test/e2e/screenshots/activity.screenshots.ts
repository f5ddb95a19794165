import { connectRedisAdmin } from '../../servers/admin/connectRedisAdmin';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { startProxy } from '../../servers/startProxy';
import { connectSqlClient, startLockWait } from '../../setup/activity/startLockWait';
import { openActivity } from '../setup/activityPage';
import { expect, test } from '../setup/fixtures';

const REPORT_SQL = `SELECT count(*), sum(balance) AS total, pg_sleep(600)
FROM accounts WHERE balance >= 0`;

test('a lock wait', async ({ app, page, captureScreen }) => {
  const server = await startDatabaseServer('postgresql');
  const database = await createTestDatabase('postgresql', { server, name: 'billing' });
  const { waiter } = await startLockWait(database);
  void (await connectSqlClient(database)).trySql(REPORT_SQL);
  await openActivity({ app, page }, database, { environment: 'production' });
  await expect(page.getByText('Database size')).toBeVisible();
  await captureScreen('activity', { isMainScreen: true });

  await page.getByRole('button', { name: `Operation #${waiter.id}` }).click();
  await captureScreen('activity-operation');

  await page.getByRole('button', { name: 'Terminate connection' }).click();
  await captureScreen('activity-confirmation');
});

test('Redis, idle, busy and offline', async ({ app, page, captureScreen }) => {
  const database = await createTestDatabase('redis');
  const proxy = await startProxy(database);
  await database.runCommand('CONFIG', 'SET', 'maxmemory', '256mb', 'slowlog-log-slower-than', -1);
  await openActivity({ app, page }, database, { port: proxy.port });
  await expect(page.getByText('Nothing is running')).toBeVisible();
  await captureScreen('activity-empty');

  void Promise.allSettled([connectRedisAdmin(database).runCommand('BLPOP', 'jobs', 0)]);
  await database.runCommand('CONFIG', 'SET', 'slowlog-log-slower-than', 1000);
  await database.runCommand('SETRANGE', 'report:daily', 40_000_000, 'end');
  await expect(page.getByText('Recent slow commands')).toBeVisible();
  await captureScreen('activity-redis');

  await proxy.stopListening();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await captureScreen('activity-offline');
});

test('MongoDB with a slow query', async ({ app, page, captureScreen }) => {
  const login = await createTestDatabase('mongodb');
  const checkouts = login.admin.collection('checkouts');
  await checkouts.insertOne({ step: 'paid' });
  await openActivity({ app, page }, login);
  void Promise.allSettled([checkouts.findOne({ step: 'paid', $where: 'sleep(15000)' })]);
  await expect(page.getByText('sleep(15000)')).toBeVisible();
  await captureScreen('activity-mongodb');
});

test('missing privileges', async ({ app, page, captureScreen }) => {
  const database = await createTestDatabase('redis');
  await database.runCommand('ACL', 'SETUSER', database.username, '-client|list', '-slowlog');
  await openActivity({ app, page }, database);
  await expect(page.getByText('Slow commands are hidden')).toBeVisible();
  await captureScreen('activity-restricted');
});

test('loading', async ({ app, page, captureScreen }) => {
  const database = await createTestDatabase('redis');
  const proxy = await startProxy(database);
  proxy.setRequestTrigger({ pattern: /SLOWLOG/, shouldDeliver: false });
  await openActivity({ app, page }, database, { port: proxy.port });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('activity-loading');
});

test('a failed load', async ({ app, page, captureScreen }) => {
  const database = await createTestDatabase('postgresql');
  await database.runSql('ALTER FUNCTION pg_catalog.pg_blocking_pids RENAME TO hidden_blocking_pids');
  await openActivity({ app, page }, database);
  await expect(page.getByText('Could not load the activity')).toBeVisible();
  await captureScreen('activity-error');
});
