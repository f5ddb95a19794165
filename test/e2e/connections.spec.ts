import type { Page } from '@playwright/test';
import { getSharedServers } from '../servers/getSharedServers';
import { startDatabaseServer } from '../servers/startDatabaseServer';
import { clickButtons, getButton } from './setup/controls';
import { expect, test } from './setup/fixtures';
import type { PreviewApp } from './setup/PreviewApp';

async function fillPostgresqlProfile(app: PreviewApp, page: Page): Promise<void> {
  const { host, port, database, username, password } = getSharedServers().postgresql;
  await app.open();
  await clickButtons(page, 'Add connection', 'PostgreSQL');
  const texts = {
    Name: 'Orders',
    Host: host,
    Port: String(port),
    Database: database,
    User: username,
    Password: password,
  };
  for (const [label, text] of Object.entries(texts)) await page.getByLabel(label, { exact: true }).fill(text);
  await app.pickFile(getButton(page, 'CA file'), { name: 'ca.pem', content: getSharedServers().certificate.caPem });
  await expect(page.getByText('ca.pem')).toBeVisible();
}

test('Test verifies the server with a picked CA file', async ({ app, page }) => {
  await fillPostgresqlProfile(app, page);

  await clickButtons(page, 'Test');

  await expect(page.getByText(/^PostgreSQL \d.* · TLS verified$/)).toBeVisible();
});

test('a PostgreSQL profile made in the editor lists its tables over TLS', async ({ app, page }) => {
  await fillPostgresqlProfile(app, page);

  await clickButtons(page, 'Save', 'Orders');

  await expect(page.getByText('order_items', { exact: true })).toBeVisible();
});

test('a server without TLS offers to change the profile, and the connection is then marked', async ({ app, page }) => {
  await app.saveProfile(await startDatabaseServer('postgresql'), { name: 'Orders', tlsMode: 'require' });
  await app.openProfile('Orders');

  await clickButtons(page, 'Allow without TLS', 'Change profile');

  await expect(page.getByLabel('Not encrypted').or(page.getByText('Not encrypted')).first()).toBeVisible();
});
