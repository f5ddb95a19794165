import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { registerCleanup } from '../setup/registerCleanup';
import { LOOPBACK_HOST } from './TestServer';

type Responder = (response: ServerResponse) => void;

interface AiServer {
  endpoint: string;
  requests: { method?: string; path?: string; headers: IncomingHttpHeaders; body: string }[];
  /** Can be replaced between requests. */
  respond: Responder;
}

export function createResponder(status: number, body: string | object = ''): Responder {
  return (response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

export function createAnswerResponder(content: string | null): Responder {
  return createResponder(200, { choices: [{ message: { role: 'assistant', content } }] });
}

/** Serves HTTP on loopback until cleanup, and records each request. */
export async function startAiServer(respond = createAnswerResponder('The answer')): Promise<AiServer> {
  const httpServer = createServer().listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  registerCleanup(() => httpServer.close().closeAllConnections());

  const { port } = httpServer.address() as AddressInfo;
  const server: AiServer = { endpoint: `http://${LOOPBACK_HOST}:${port}/v1`, requests: [], respond };
  httpServer.on('request', async (request, response) => {
    const { method, url: path, headers } = request;
    server.requests.push({ method, path, headers, body: await text(request) });
    server.respond(response);
  });
  return server;
}
