import { getSharedServers } from '../../servers/getSharedServers';
import { startProxy } from '../../servers/startProxy';
import { expect, test } from '../setup/fixtures';
import type { PreviewApp } from '../setup/PreviewApp';

async function saveProxiedProfile(app: PreviewApp) {
  const { postgresql } = getSharedServers();
  const proxy = await startProxy(postgresql);
  await app.saveProfile(postgresql, { name: 'Orders', port: proxy.port, environment: 'staging', isReadOnly: true });
  return proxy;
}

test('connection details and database switcher', async ({ app, page, captureScreen }) => {
  await saveProxiedProfile(app);
  await app.openProfile('Orders');
  await expect(page.getByRole('button', { name: 'customers' })).toBeVisible();
  await page.getByRole('button', { name: 'Connection details' }).click();
  await captureScreen('workspace-details');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'shop', exact: true }).click();
  await captureScreen('workspace-database-switcher');
});

test('slow connection', async ({ app, page, captureScreen }) => {
  const proxy = await saveProxiedProfile(app);
  proxy.dropTraffic();
  await app.openProfile('Orders');
  await expect(page.getByText('Waiting for the server…')).toBeVisible();
  await captureScreen('workspace-connecting');
});

test('failed connection', async ({ app, page, captureScreen }) => {
  const proxy = await saveProxiedProfile(app);
  await proxy.stopListening();
  await app.openProfile('Orders');
  await expect(page.getByText('Could not connect')).toBeVisible();
  await captureScreen('workspace-failed');
});

test('lost connection', async ({ app, page, captureScreen }) => {
  const proxy = await saveProxiedProfile(app);
  await app.openProfile('Orders');
  await expect(page.getByRole('button', { name: 'customers' })).toBeVisible();
  // Otherwise the tablet's sidebar would reconnect with its first query.
  await proxy.stopListening();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await captureScreen('workspace-offline', { isMainScreen: true });
});
