import type { Page } from '@playwright/test';
import type { DatabaseLogin } from '../../servers/TestServer';
import type { TestProfileOptions } from '../../setup/saveTestProfile';
import type { PreviewApp } from './PreviewApp';

export async function openActivity(
  { app, page }: { app: PreviewApp; page: Page },
  login: DatabaseLogin,
  options?: TestProfileOptions,
): Promise<void> {
  await app.saveProfile(login, { name: 'Orders', ...options });
  await app.openProfile('Orders');
  await page.getByRole('button', { name: 'Activity' }).click();
}
