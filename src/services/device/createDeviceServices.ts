import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { createNativeTransport } from '../../../modules/database-driver/src/createNativeTransport';
import type { Services } from '../Services';
import { appLock } from './appLock';
import { clipboard } from './clipboard';
import { CodeMirrorEditor } from './code-editor/CodeMirrorEditor';
import { createAiClients } from './createAiClients';
import { createKeyValueStore } from './createKeyValueStore';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { downloader } from './downloader';
import { fileStore } from './fileStore';
import { lifecycle } from './lifecycle';
import { NativeKeyboardCapture } from './NativeKeyboardCapture';
import { playHaptic } from './playHaptic';
import { readBundledJson } from './readBundledJson';
import { secretStore } from './secretStore';
import { setColorScheme } from './setColorScheme';
import { shareSheet } from './shareSheet';
import { SystemDatePicker } from './SystemDatePicker';
import { XtermView } from './terminal/XtermView';

export function createDeviceServices(): Services {
  return {
    driverTransport: createNativeTransport(),
    keyValueStore: createKeyValueStore(),
    secretStore,
    files: fileStore,
    documentPicker,
    shareSheet,
    clipboard,
    lifecycle,
    device,
    appLock,
    aiClients: createAiClients(),
    downloader,
    CodeEditor: CodeMirrorEditor,
    DatePicker: SystemDatePicker,
    TerminalView: XtermView,
    KeyboardCapture: NativeKeyboardCapture,
    createUuid: randomUUID,
    readBundledJson,
    playHaptic,
    setColorScheme,
    openUrl: (url) => Linking.openURL(url),
  };
}
