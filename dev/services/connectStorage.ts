import type { StorageApi, StorageReply, StorageRequest } from '../devServerProtocol';
import { openChannel } from './openChannel';

export type CallStorage = <Method extends keyof StorageApi>(
  method: Method,
  ...parameters: Parameters<StorageApi[Method]>
) => ReturnType<StorageApi[Method]>;

export async function connectStorage(): Promise<CallStorage> {
  const socket = await openChannel('storage');
  const replyListeners = new Map<number, (reply: StorageReply) => void>();
  let lastId = 0;

  socket.addEventListener('message', (event: MessageEvent<string>) => {
    const reply: StorageReply = JSON.parse(event.data);
    replyListeners.get(reply.id)?.(reply);
    replyListeners.delete(reply.id);
  });

  async function callStorage(method: keyof StorageApi, ...parameters: unknown[]): Promise<unknown> {
    if (socket.readyState !== WebSocket.OPEN) throw new Error(`${method} failed because the dev server has stopped`);
    const id = ++lastId;
    socket.send(JSON.stringify({ id, method, parameters } satisfies StorageRequest));
    const reply = await new Promise<StorageReply>((resolve) => replyListeners.set(id, resolve));
    if (reply.errorMessage !== undefined) throw new Error(reply.errorMessage);
    return reply.result;
  }

  return callStorage as CallStorage;
}
