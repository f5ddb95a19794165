import type { FileLocation, FileStore } from '../src/services/FileStore';
import type { SecretStore } from '../src/services/Services';

/** The dev server listens on the preview's port plus this offset. */
export const DEV_SERVER_PORT_OFFSET = 1;

/** A page opens one WebSocket for each, at `/<channel>/<install name>`. */
export type Channel = 'driver' | 'storage';

type JsonFileMethod = 'getSize' | 'getFreeByteCount' | 'writeText' | 'copy' | 'move' | 'delete' | 'copySampleDatabase';

/** The stored data of one install, as calls whose arguments and results are JSON. */
export interface StorageApi extends SecretStore, Pick<FileStore, JsonFileMethod> {
  getRootDirectory(): Promise<string>;
  listValues(): Promise<[key: string, value: string][]>;
  setValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
  readBase64(location: FileLocation, range?: { offset: number; byteCount: number }): Promise<string>;
  writeBase64(location: FileLocation, base64: string): Promise<void>;
  appendText(location: FileLocation, text: string): Promise<void>;
}

export interface StorageRequest {
  id: number;
  method: keyof StorageApi;
  parameters: unknown[];
}

export interface StorageReply {
  id: number;
  result?: unknown;
  errorMessage?: string;
}
