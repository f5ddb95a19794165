import type { TestDatabase } from '../../servers/createTestDatabase';
import { startProxy, type TestProxy } from '../../servers/startProxy';
import { createCacheDatabase } from '../../setup/redis/createCacheDatabase';
import { createModuleTypeDatabase } from '../../setup/redis/createModuleTypeDatabase';
import { repeatCommand } from '../../setup/redis/repeatCommand';
import { clickButtons, closeSheet, getButton, getInput } from '../setup/controls';
import { test } from '../setup/fixtures';
import { runCommand } from '../setup/mongodbPage';
import { openKey, PROFILE_NAME, typeStringValue } from '../setup/redisPage';

let database: TestDatabase<'redis'>;

test.beforeEach(async () => {
  database = await createCacheDatabase();
});

test.describe('connected', () => {
  test.beforeEach(async ({ app }) => {
    await app.saveProfile(database, { name: PROFILE_NAME });
    await app.openProfile(PROFILE_NAME);
  });

  test('key list', async ({ page, captureScreen }) => {
    await getInput(page, 'Key pattern').fill('order:*');
    await page.getByText('No matching keys').waitFor();
    await captureScreen('redis-no-matches');
    await getInput(page, 'Key pattern').fill('user:*');
    await getButton(page, 'user:1042').waitFor();
    await captureScreen('redis-keys', { isMainScreen: true });

    await page.getByRole('button', { name: /^db0/ }).click();
    await page.getByText('9 keys').waitFor();
    await captureScreen('redis-databases');
    await page.getByRole('radio', { name: 'db1', exact: true }).click();
    await clickButtons(page, 'Clear filter');
    await page.getByText('No keys').waitFor();
    await captureScreen('redis-empty');
  });

  test('viewers', async ({ page, captureScreen }) => {
    const keyNames = {
      hash: 'user:1042',
      string: 'user:1042:session',
      binary: String.raw`"user:\xac\x00\xff"`,
      list: 'user:1042:cart',
      set: 'user:1043:roles',
      zset: 'user:1042:viewed',
      stream: 'user:events',
    };
    for (const [screenName, keyName] of Object.entries(keyNames)) {
      await openKey(page, keyName);
      await captureScreen(`redis-${screenName}`, { isMainScreen: screenName === 'hash' || screenName === 'string' });
      await clickButtons(page, 'Back');
    }
  });

  test('large and missing keys', async ({ page, captureScreen }) => {
    await getButton(page, 'user:1042').waitFor();
    await repeatCommand(database, 5000, `'HSET', 'user:1043', 'visit:' .. n, n * 7`);
    await database.runCommand('SET', 'user:1043:session', 'GET /checkout 200\n'.repeat(100_000));
    await database.runCommand('DEL', 'user:1042');

    await openKey(page, 'user:1043');
    await captureScreen('redis-large-hash', { isMainScreen: true });
    await clickButtons(page, 'Back');
    await openKey(page, 'user:1043:session');
    await captureScreen('redis-large-string');
    await clickButtons(page, 'Back', 'user:1042');
    await page.getByText('Key not found').waitFor();
    await captureScreen('redis-missing-key');
  });

  test('key sheets', async ({ page, captureScreen }) => {
    await clickButtons(page, 'user:1042', 'plan, pro');
    await captureScreen('redis-member');
    await closeSheet(page, 'Close');
    await clickButtons(page, 'More');
    await captureScreen('redis-menu');
    await clickButtons(page, 'Set TTL');
    await captureScreen('redis-ttl');
    await closeSheet(page, 'Cancel');
    await clickButtons(page, 'More', 'Delete key');
    await captureScreen('redis-delete');
    await closeSheet(page, 'Cancel');

    await clickButtons(page, 'Back', 'Add key', 'Sorted set', 'Save');
    await captureScreen('redis-new-key');
  });

  test('conflict', async ({ page, captureScreen }) => {
    await typeStringValue(page, 'user:1043:session', 'locked');
    await captureScreen('redis-edit');
    await database.runCommand('SET', 'user:1043:session', 'signed out');
    await clickButtons(page, 'Save');
    await page.getByText('On the server now').waitFor();
    await captureScreen('redis-conflict');
  });

  test('commands', async ({ page, captureScreen }) => {
    await page.getByRole('tab', { name: 'Command' }).click();
    await getInput(page, 'Command editor').pressSequentially('H');
    await captureScreen('redis-completion');
    await runCommand(page, 'XRANGE user:events - +');
    await getButton(page, 'Export').waitFor();
    await captureScreen('redis-reply', { isMainScreen: true });
    await runCommand(page, 'BLPOP q 0');
    await captureScreen('redis-unsupported');
    await runCommand(page, 'MULTI');
    await page.getByText('Commands are queued').waitFor();
    await captureScreen('redis-multi');
    await runCommand(page, 'FLUSHALL');
    await captureScreen('redis-flush');
  });
});

test('module types', async ({ app, page, captureScreen }) => {
  await app.saveProfile(await createModuleTypeDatabase(), { name: PROFILE_NAME });
  await app.openProfile(PROFILE_NAME);
  await clickButtons(page, 'ReJSON-RL');
  await page.getByText('9007199254740993').waitFor();
  await captureScreen('redis-json');
  await clickButtons(page, 'Back', 'TSDB-TYPE');
  await page.getByText('in memory').waitFor();
  await captureScreen('redis-other-type');
});

test.describe('stalled connection', () => {
  let proxy: TestProxy;

  test.beforeEach(async ({ app, page }) => {
    await repeatCommand(database, 15_000, `'SET', 'cache:' .. n, n`);
    proxy = await startProxy(database);
    await app.saveProfile(database, { name: PROFILE_NAME, port: proxy.port });
    await app.openProfile(PROFILE_NAME);
    await getButton(page, 'Scan more').waitFor();
  });

  test('scanning', async ({ page, captureScreen }) => {
    await captureScreen('redis-scan-paused');
    proxy.dropTraffic();
    await clickButtons(page, 'Scan more');
    await captureScreen('redis-scanning');
    await clickButtons(page, 'Hash');
    await captureScreen('redis-loading');
  });

  test('stopped and offline', async ({ page, captureScreen }) => {
    proxy.dropTraffic();
    await clickButtons(page, 'Hash', 'Stop');
    await captureScreen('redis-stopped');
    proxy.resetConnections();
    await clickButtons(page, 'Scan more');
    await page.getByText('Could not list the keys').waitFor();
    await captureScreen('redis-offline');
  });
});
