import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { WebSocket } from 'ws';
import { getErrorMessage } from '../../src/errors/getErrorMessage';
import type { StorageApi, StorageReply, StorageRequest } from '../devServerProtocol';
import type { Install } from './openInstall';

function createStorageApi({ directory, keyValueStore, secretStore, files }: Install): StorageApi {
  return {
    ...secretStore,
    ...files,
    getRootDirectory: async () => directory,
    listValues: async () => keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key) ?? '']),
    setValue: async (key, value) => keyValueStore.set(key, value),
    removeValue: async (key) => keyValueStore.remove(key),
    async readBase64(location, range) {
      const bounds = range && { start: range.offset, end: range.offset + range.byteCount - 1 };
      return (await buffer(createReadStream(files.getAbsolutePath(location), bounds))).toString('base64');
    },
    writeBase64: (location, base64) => files.writeBytes(location, Buffer.from(base64, 'base64')),
    appendText: (location, text) => appendFile(files.getAbsolutePath(location), text),
  };
}

export function serveStorage(socket: WebSocket, install: Install): void {
  const api = createStorageApi(install);

  async function runRequest({ id, method, parameters }: StorageRequest): Promise<StorageReply> {
    try {
      return { id, result: await Reflect.apply(api[method], api, parameters) };
    } catch (error) {
      return { id, errorMessage: getErrorMessage(error) };
    }
  }

  socket.on('message', async (data) => socket.send(JSON.stringify(await runRequest(JSON.parse(data.toString())))));
}
