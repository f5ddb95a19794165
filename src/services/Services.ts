import type { ComponentType } from 'react';
import type { DriverTransport } from '../../modules/database-driver/src';
import type { AiClientFactory } from './AiClient';
import type { CodeEditorProps } from './CodeEditor';
import type { DatePickerProps } from './DatePicker';
import type { Downloader } from './Downloader';
import type { FileLocation, FileStore } from './FileStore';
import type { KeyboardCaptureProps } from './KeyboardCapture';
import type { TerminalViewProps } from './TerminalView';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}

/** The system keychain. A key consists of letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** A file outside the sandbox. Nothing is read until `copyTo`, so a caller can refuse it by its size first. */
export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report it. */
  byteCount: number | null;
  /** Call it at most once: iOS moves its temporary copy of the document. */
  copyTo(destination: FileLocation): Promise<void>;
  /** Deletes the temporary copy that iOS makes while picking. Call it last, also for a refused document. */
  release(): void;
}

export interface DocumentPicker {
  /** Offers files of every type, because keys and databases often have no extension. Returns null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface ShareSheet {
  shareFile(location: FileLocation, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribeToAppStatus(listener: (status: AppStatus) => void): Unsubscribe;
  /** Reports every network change, including one from Wi-Fi to cellular. */
  subscribeToNetwork(listener: (network: { isConnected: boolean }) => void): Unsubscribe;
}

export interface Device {
  appVersion: string;
  totalMemoryByteCount: number | null;
  /** Returns the user's BCP 47 language tags in order of preference. */
  getLanguageTags(): string[];
  isChinaMainlandStorefront(): Promise<boolean>;
}

export interface AppLock {
  /** True when the device has biometrics or a passcode. */
  canAuthenticate(): Promise<boolean>;
  authenticateUser(promptText: string): Promise<boolean>;
  setSnapshotHidden(isHidden: boolean): Promise<void>;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export type HapticKind = 'success' | 'error' | 'longPress' | 'selection';

/** What only a device provides. `index.ts` passes the real services; the preview and the tests pass stand-ins. */
export interface Services {
  driverTransport: DriverTransport;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  files: FileStore;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  lifecycle: Lifecycle;
  device: Device;
  appLock: AppLock;
  aiClients: AiClientFactory;
  downloader: Downloader;
  CodeEditor: ComponentType<CodeEditorProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TerminalView: ComponentType<TerminalViewProps>;
  KeyboardCapture: ComponentType<KeyboardCaptureProps>;
  createUuid(): string;
  /** Reads a file that ships beside the code: one of `BUNDLED_JSON_PATHS` in `app.config.ts`. */
  readBundledJson(fileName: string): unknown;
  playHaptic(kind: HapticKind): void;
  /** Makes system views, such as pickers, share sheets and scroll indicators, follow the app's theme. */
  setColorScheme(preference: ThemePreference): void;
  openUrl(url: string): Promise<void>;
}
