import { createTestDatabase } from '../servers/createTestDatabase';
import { startProxy } from '../servers/startProxy';
import { startLockWait } from '../setup/activity/startLockWait';
import { openActivity } from './setup/activityPage';
import { expect, test } from './setup/fixtures';

const TERMINATE_BUTTON = { name: 'Terminate connection' };

test('a blocker that appears with a refresh is terminated after a confirmation', async ({ app, page }) => {
  const database = await createTestDatabase('postgresql');
  await openActivity({ app, page }, database);
  await expect(page.getByText('Database size')).toBeVisible();
  const { blocker, waitingUpdate } = await startLockWait(database);

  await page.getByRole('button', { name: `Operation #${blocker.id}`, exact: true }).click();
  await page.getByRole('button', TERMINATE_BUTTON).click();
  await page.getByRole('dialog', { name: 'Terminate this connection?' }).getByRole('button', TERMINATE_BUTTON).click();

  expect(await waitingUpdate).toBe('succeeded');
});

test('a read-only profile is offered neither Cancel nor Terminate', async ({ app, page }) => {
  const database = await createTestDatabase('postgresql');
  const { waiter } = await startLockWait(database);
  await openActivity({ app, page }, database, { isReadOnly: true });

  await page.getByRole('button', { name: `Operation #${waiter.id}`, exact: true }).click();

  await expect(page.getByText('Transaction age')).toBeVisible();
  await expect(page.getByRole('button', { name: /Cancel|Terminate/ })).toHaveCount(0);
});

test('leaving the screen closes its connection', async ({ app, page }) => {
  const database = await createTestDatabase('postgresql');
  const proxy = await startProxy(database);
  await openActivity({ app, page }, database, { port: proxy.port });
  await expect.poll(proxy.getOpenConnectionCount).toBe(3);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(proxy.getOpenConnectionCount).toBe(2);
});
