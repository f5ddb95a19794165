import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import type { PhoneBundles } from './exportPhoneBundles';

function findFileContaining(directory: string, extension: string, text: string): string {
  const fileName = readdirSync(directory).find(
    (name) => name.endsWith(extension) && readFileSync(join(directory, name), 'utf8').includes(text),
  );
  if (!fileName) throw new Error(`no ${extension} file in ${directory} contains ${text}`);
  return fileName;
}

/**
 * Opens the DOM component that renders `className`, as Expo's web view does, and waits for its `ready` event.
 * Returns a function that sends it a request through the bridge.
 */
export async function openDomPage(
  page: Page,
  { pageDirectory }: PhoneBundles,
  className: string,
  props: object,
): Promise<(request: object) => Promise<void>> {
  const injectedJson = JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names: ['onEvent'], props } });
  await page.addInitScript(`
    window.messages = [];
    window.ReactNativeWebView = {
      injectedObjectJson: () => ${JSON.stringify(injectedJson)},
      postMessage: (text) => messages.push(JSON.parse(text)),
    };
  `);
  // The files are named by their hashes.
  const scriptName = findFileContaining(pageDirectory, '.js', className);
  const pageName = findFileContaining(pageDirectory, '.html', scriptName);
  await page.goto(pathToFileURL(join(pageDirectory, pageName)).href);
  await page.waitForFunction(`messages.some(({ data }) => data?.args?.[0].type === 'ready')`);

  return (request) => page.evaluate(`_domRefProxy.handleRequest(${JSON.stringify(JSON.stringify(request))})`);
}
