import type { Page } from '@playwright/test';
import { getSharedServers } from '../../servers/getSharedServers';
import { createSshKey } from '../../servers/ssh/createSshKey';
import { startDatabaseServer } from '../../servers/startDatabaseServer';
import { startOpenssh } from '../../servers/startOpenssh';
import { clickButtons } from '../setup/controls';
import { expect, test } from '../setup/fixtures';

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('first launch', async ({ app, page, captureScreen }) => {
  await app.open();
  await waitForText(page, 'Sample database');
  await captureScreen('connections-first-launch', { isMainScreen: true });
  await clickButtons(page, 'Add connection');
  await captureScreen('connections-type');
  await clickButtons(page, 'Cancel', 'More');
  await captureScreen('connections-menu');
  await clickButtons(page, 'Known hosts');
  await captureScreen('known-hosts-empty');
});

test('list', async ({ app, page, captureScreen }) => {
  const { postgresql, mysql, mongodb, redis, openssh } = getSharedServers();
  const bastion = await app.saveProfile(openssh, {
    name: 'Bastion',
    host: 'bastion.example.com',
    port: 22,
    username: 'ops',
  });
  await app.saveProfile(openssh, { name: 'Web 1', host: 'web1.example.com', port: 22 });
  await app.saveProfile(postgresql, {
    name: 'Orders',
    host: 'db.example.com',
    port: 5432,
    environment: 'production',
    tunnelProfileId: bastion.id,
  });
  await app.saveProfile(mysql, { name: 'Billing replica', host: 'replica.example.com', port: 3306, isReadOnly: true });
  await app.saveProfile(mongodb, { name: 'Events', host: 'events.example.com', port: 27017, environment: 'staging' });
  await app.saveProfile(redis, { name: 'Cache', host: 'cache.example.com', port: 6380 });
  await app.open();
  await waitForText(page, 'Sample database');
  await captureScreen('connections', { isMainScreen: true });
  await clickButtons(page, 'Actions for Orders');
  await captureScreen('connections-profile-menu');
  await clickButtons(page, 'Delete');
  await captureScreen('connections-delete');
  await clickButtons(page, 'Cancel');
  await page.getByRole('textbox', { name: 'Search' }).fill('warehouse');
  await captureScreen('connections-no-matches');
});

test('editor after Test, with certificate prompt and known hosts', async ({ app, page, captureScreen }) => {
  const { postgresql, openssh } = getSharedServers();
  const bastion = await app.saveProfile(openssh, { name: 'Bastion', shouldTrustHostKey: false });
  await app.saveProfile(postgresql, { name: 'Orders', tlsMode: 'require', tunnelProfileId: bastion.id });
  await app.open();
  await clickButtons(page, 'Actions for Orders', 'Edit', 'Test');
  await waitForText(page, 'Trust this host?');
  await captureScreen('host-key-new');
  await clickButtons(page, 'Trust');
  await waitForText(page, 'Trust this certificate?');
  await captureScreen('certificate-new');
  await clickButtons(page, 'Trust');
  await waitForText(page, /TLS pinned/);
  await captureScreen('profile-editor', { isMainScreen: true });
  await page.getByText(/A CA file replaces/).scrollIntoViewIfNeeded();
  await captureScreen('profile-editor-security');
  await clickButtons(page, 'Cancel', 'More', 'Known hosts');
  await captureScreen('known-hosts');
});

test('server without TLS', async ({ app, page, captureScreen }) => {
  await app.saveProfile(await startDatabaseServer('postgresql'), { name: 'Orders', tlsMode: 'require' });
  await app.openProfile('Orders');
  await waitForText(page, /does not offer TLS/);
  await captureScreen('connection-without-tls');
  await clickButtons(page, 'Edit connection', 'Test');
  await waitForText(page, /does not offer TLS/);
  await captureScreen('profile-editor-test-failed');
  await page.getByRole('textbox', { name: 'Host' }).fill('db.example.com');
  await captureScreen('profile-editor-changed-server');
});

test('editor of each type', async ({ app, page, captureScreen }) => {
  await app.open();
  await clickButtons(page, 'Add connection', 'MongoDB', 'Save');
  await captureScreen('profile-editor-mongodb-invalid');
  await clickButtons(page, 'Connection type', 'SQLite', 'Create new database');
  await page.getByRole('textbox', { name: 'File name' }).fill('notes');
  await clickButtons(page, 'Create');
  await waitForText(page, 'notes.sqlite');
  await captureScreen('profile-editor-sqlite');
  await clickButtons(page, 'Connection type', 'SSH', 'Method');
  await page.getByRole('radio', { name: 'Private key' }).click();
  await clickButtons(page, 'Private key', 'Generate Ed25519 key');
  await waitForText(page, 'Public key');
  await captureScreen('public-key');
  await clickButtons(page, 'Done');
  await captureScreen('profile-editor-ssh');
});

test('changed host key', async ({ app, page, captureScreen }) => {
  await app.saveProfile({ ...getSharedServers().openssh, hostKeys: [await createSshKey()] }, { name: 'Bastion' });
  await app.open();
  await clickButtons(page, 'Actions for Bastion', 'Edit', 'Test');
  await waitForText(page, 'Host key changed');
  await captureScreen('host-key-changed', { isMainScreen: true });
});

test('one-time code and credentials', async ({ app, page, captureScreen }) => {
  const server = await startOpenssh({ authMethods: ['keyboard-interactive'], oneTimeCodes: ['12345678'] });
  const bastion = await app.saveProfile(server, { name: 'Bastion' });
  await app.saveProfile(getSharedServers().postgresql, { name: 'Orders', password: '', tunnelProfileId: bastion.id });
  await app.openProfile('Orders');
  await page.getByRole('dialog').getByRole('textbox').fill('12345678');
  await captureScreen('one-time-code');
  await clickButtons(page, 'Continue');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await clickButtons(page, 'Connect');
  await waitForText(page, /rejected the login/);
  await captureScreen('credentials');
});
