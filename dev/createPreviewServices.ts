import { CodeMirrorEditor } from '../src/services/device/code-editor/CodeMirrorEditor';
import { XtermView } from '../src/services/device/terminal/XtermView';
import type { Services } from '../src/services/Services';
import { aiClients } from './services/aiClients';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { BrowserKeyboardCapture } from './services/BrowserKeyboardCapture';
import { connectDriverTransport } from './services/connectDriverTransport';
import { connectStorage } from './services/connectStorage';
import { createDocumentPicker } from './services/createDocumentPicker';
import { createShareSheet } from './services/createShareSheet';
import { createSimulatedDownloader } from './services/createSimulatedDownloader';
import { lifecycle } from './services/lifecycle';
import { loadFileStore } from './services/loadFileStore';
import { loadKeyValueStore } from './services/loadKeyValueStore';
import { readBundledJson } from './services/readBundledJson';

export async function createPreviewServices(): Promise<Services> {
  const [driverTransport, callStorage] = await Promise.all([connectDriverTransport(), connectStorage()]);
  const [keyValueStore, files] = await Promise.all([loadKeyValueStore(callStorage), loadFileStore(callStorage)]);

  return {
    driverTransport,
    keyValueStore,
    secretStore: {
      getSecret: (key) => callStorage('getSecret', key),
      setSecret: (key, value) => callStorage('setSecret', key, value),
      deleteSecret: (key) => callStorage('deleteSecret', key),
    },
    files,
    documentPicker: createDocumentPicker(callStorage),
    shareSheet: createShareSheet(files),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    lifecycle,
    device: {
      appVersion: 'preview',
      totalMemoryByteCount: 8 * 1024 ** 3,
      getLanguageTags: () => [...navigator.languages],
      isChinaMainlandStorefront: async () => new URLSearchParams(location.search).get('storefront') === 'CHN',
    },
    appLock: {
      canAuthenticate: async () => true,
      authenticateUser: async (promptText) => confirm(promptText),
      setSnapshotHidden: () => Promise.resolve(),
    },
    aiClients,
    downloader: createSimulatedDownloader(callStorage),
    CodeEditor: CodeMirrorEditor,
    DatePicker: BrowserDatePicker,
    TerminalView: XtermView,
    KeyboardCapture: BrowserKeyboardCapture,
    createUuid: () => crypto.randomUUID(),
    readBundledJson,
    playHaptic: () => undefined,
    setColorScheme(preference) {
      document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
