import type { Page } from '@playwright/test';
import { getSharedServers } from '../servers/getSharedServers';
import { startDatabaseServer } from '../servers/startDatabaseServer';
import { expect, test } from './setup/fixtures';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a PostgreSQL profile made in the editor lists its tables over TLS', async ({ app, page }) => {
  const { host, port, database, username, password } = getSharedServers().postgresql;
  await app.open();
  await getButton(page, 'Add connection').click();
  await getButton(page, 'PostgreSQL').click();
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
  await getButton(page, 'Test').click();
  await expect(page.getByText(/^PostgreSQL \d.* · TLS verified$/)).toBeVisible();

  await getButton(page, 'Save').click();
  await getButton(page, 'Orders').click();

  await expect(page.getByText('order_items', { exact: true })).toBeVisible();
});

test('a server without TLS offers to change the profile, and the connection is then marked', async ({ app, page }) => {
  await app.saveProfile(await startDatabaseServer('postgresql'), { name: 'Orders', tlsMode: 'require' });
  await app.openProfile('Orders');

  await getButton(page, 'Allow without TLS').click();
  await getButton(page, 'Change profile').click();

  await expect(page.getByLabel('Not encrypted').or(page.getByText('Not encrypted')).first()).toBeVisible();
});
