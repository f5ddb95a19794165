import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import type { Device, Services } from '../../src/services/Services';
import { createTestAiClients, type TestAiClients } from './services/createTestAiClients';
import { createTestAppLock, type TestAppLock } from './services/createTestAppLock';
import { createTestClipboard } from './services/createTestClipboard';
import { createTestDocumentPicker, type TestDocumentPicker } from './services/createTestDocumentPicker';
import { createTestDownloader, type TestDownloader } from './services/createTestDownloader';
import { createTestFileStore, type TestFileStore } from './services/createTestFileStore';
import { createTestKeyValueStore, type TestKeyValueStore } from './services/createTestKeyValueStore';
import { createTestLifecycle, type TestLifecycle } from './services/createTestLifecycle';
import { createTestSecretStore, type TestSecretStore } from './services/createTestSecretStore';
import { createTestShareSheet, type TestShareSheet } from './services/createTestShareSheet';
import { createTestTransport, type TestTransport } from './services/createTestTransport';
import { readBundledJson } from './services/readBundledJson';
import { TestCodeEditor } from './services/TestCodeEditor';
import { TestTerminalView } from './services/TestTerminalView';

export interface TestServices extends Services {
  driverTransport: TestTransport;
  keyValueStore: TestKeyValueStore;
  secretStore: TestSecretStore;
  files: TestFileStore;
  documentPicker: TestDocumentPicker;
  shareSheet: TestShareSheet;
  lifecycle: TestLifecycle;
  appLock: TestAppLock;
  aiClients: TestAiClients;
  downloader: TestDownloader;
  readonly openedUrls: string[];
}

interface TestServicesOptions {
  device?: Partial<Device>;
  /** False leaves `sentRequests` empty, for code that measures time or memory. */
  shouldRecordRequests?: boolean;
}

const DEFAULT_DEVICE: Device = {
  appVersion: '1.0.0',
  totalMemoryByteCount: 8 * 1024 ** 3,
  getLanguageTags: () => ['en-US'],
  isChinaMainlandStorefront: async () => false,
};

/** Returns the services of a fresh install: the real driver, and stand-ins that a test can control and inspect. */
export function createTestServices({ device, shouldRecordRequests }: TestServicesOptions = {}): TestServices {
  const files = createTestFileStore();
  const openedUrls: string[] = [];

  return {
    driverTransport: createTestTransport(shouldRecordRequests),
    keyValueStore: createTestKeyValueStore(),
    secretStore: createTestSecretStore(),
    files,
    documentPicker: createTestDocumentPicker(files),
    shareSheet: createTestShareSheet(files),
    clipboard: createTestClipboard(),
    lifecycle: createTestLifecycle(),
    device: { ...DEFAULT_DEVICE, ...device },
    appLock: createTestAppLock(),
    aiClients: createTestAiClients(),
    downloader: createTestDownloader(files),
    CodeEditor: TestCodeEditor,
    DatePicker: (props) => createElement('DatePicker', { testID: 'date-picker', ...props }),
    TerminalView: TestTerminalView,
    KeyboardCapture: (props) => createElement('KeyboardCapture', props),
    createUuid: () => randomUUID(),
    readBundledJson,
    playHaptic() {},
    setColorScheme() {},
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}
