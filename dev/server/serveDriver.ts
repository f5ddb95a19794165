import type { WebSocket } from 'ws';
import type { Message, Request } from '../../modules/database-driver/src';
import { isInsideDirectory } from '../../test/setup/createNodeFileStore';
import { startDriverProcess } from '../../test/setup/startDriverProcess';
import type { Install } from './openInstall';

/** Returns the error for a request that opens a SQLite file outside the install, as a phone's sandbox would. */
function checkSandbox({ id = 0, command }: Request, { directory }: Install): Message | null {
  if (command.method !== 'connect' || command.parameters.engine !== 'sqlite') return null;
  const { path } = command.parameters;
  if (isInsideDirectory(path, directory)) return null;
  return {
    type: 'error',
    id,
    error: { code: 'fileNotFound', message: `path must be inside ${directory}, received ${path}` },
  };
}

/** Runs a driver process for as long as the page keeps `socket` open. */
export function serveDriver(socket: WebSocket, install: Install): void {
  const driverProcess = startDriverProcess();
  driverProcess.subscribe((message) => socket.send(message));
  socket.on('close', driverProcess.stop);
  socket.on('message', (data) => {
    const request = data.toString();
    const refusal = checkSandbox(JSON.parse(request), install);
    if (refusal) socket.send(JSON.stringify(refusal));
    else driverProcess.send(request);
  });
  void driverProcess.exit.then(() => socket.close());
}
