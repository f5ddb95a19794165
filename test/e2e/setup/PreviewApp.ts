import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { DATA_DIRECTORY, openInstall } from '../../../dev/server/openInstall';
import { createStores, type Stores } from '../../../src/storage/createStores';
import { type ProfileTarget, saveTestProfile, type TestProfileOptions } from '../../setup/saveTestProfile';
import type { ProfileOfType } from '../../setup/sessions/createTestProfile';

/** A fresh install of the app in one page. Its stored data survives `page.reload()`, which restarts the app. */
export class PreviewApp {
  private readonly installName = `test-${randomUUID()}`;
  private readonly install = { ...openInstall(join(DATA_DIRECTORY, this.installName)), createUuid: () => randomUUID() };

  constructor(private readonly page: Page) {}

  /** Returns what is stored now. The app sees a write at its next launch. */
  readStores(): Stores {
    return createStores(this.install);
  }

  /** Bypasses the stores' validation, to store a damaged record. */
  writeStoredText(key: string, text: string): void {
    this.install.keyValueStore.set(key, text);
  }

  /** Call it before `open`. */
  saveProfile<Target extends ProfileTarget>(
    target: Target,
    options?: TestProfileOptions,
  ): Promise<ProfileOfType<Target['engine']>> {
    return saveTestProfile(this.install, target, options);
  }

  /** Launches the app. */
  async open(): Promise<void> {
    const [bundle] = await Promise.all([
      this.page.waitForResponse(/\.bundle\?/, { timeout: 0 }),
      this.page.goto(`${process.env.PREVIEW_URL}/?install=${this.installName}`),
    ]);
    if (!bundle.ok()) throw new Error(`Metro could not bundle the app: ${await (await fetch(bundle.url())).text()}`);
  }

  /** Launches the app and taps the profile on Connections. */
  async openProfile(name: string): Promise<void> {
    await this.open();
    await this.page.getByText(name, { exact: true }).click();
  }

  openSample(): Promise<void> {
    return this.openProfile('Sample database');
  }

  /** Taps `trigger` and answers the document picker that it opens. */
  async pickFile(trigger: Locator, { name, content }: { name: string; content: string | Uint8Array }): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Taps `trigger` and returns the text that it hands to the share sheet. */
  async readSharedFile(trigger: Locator): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger.click()]);
    return readFile(await download.path(), 'utf8');
  }

  deleteData(): Promise<void> {
    return rm(this.install.directory, { recursive: true, force: true, maxRetries: 5 });
  }
}
