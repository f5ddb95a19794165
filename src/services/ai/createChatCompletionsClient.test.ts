import { findFreePort } from '../../../test/servers/process/findFreePort';
import { createAnswerResponder, createResponder, startAiServer } from '../../../test/servers/startAiServer';
import { registerCleanup } from '../../../test/setup/registerCleanup';
import { createI18n } from '../../i18n/createI18n';
import { getErrorText } from '../../i18n/getErrorText';
import type { ChatMessage, RemoteAiOptions } from '../AiClient';
import { createChatCompletionsClient, type Fetch } from './createChatCompletionsClient';

const MESSAGES: ChatMessage[] = [
  { role: 'system', content: 'SQLite' },
  { role: 'user', content: 'Größte Tabelle?' },
];

function createClient(endpoint: string, options?: Partial<RemoteAiOptions>, fetchReply: Fetch = fetch) {
  return createChatCompletionsClient(fetchReply, {
    type: 'server',
    endpoint,
    model: 'small',
    apiKey: 'sk-1',
    ...options,
  });
}

function translateError(error: unknown): string {
  return getErrorText(createI18n('en').getFixedT('en', 'errors'), error);
}

test('posts the model and the messages with the key as a bearer token', async () => {
  const server = await startAiServer();

  await createClient(server.endpoint).complete(MESSAGES);

  expect(server.requests).toMatchObject([
    {
      method: 'POST',
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer sk-1', 'content-type': 'application/json' },
      body: '{"model":"small","messages":[{"role":"system","content":"SQLite"},{"role":"user","content":"Größte Tabelle?"}],"stream":false}',
    },
  ]);
});

test('sends no Authorization header without a key', async () => {
  const server = await startAiServer();

  await createClient(server.endpoint, { apiKey: '' }).complete(MESSAGES);

  expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

test('returns the first choice without its reasoning', async () => {
  const choices = [{ message: { content: '<think>Hm.</think>\nFirst' } }, { message: { content: 'Second' } }];
  const server = await startAiServer(createResponder(200, { choices }));

  expect(await createClient(server.endpoint).complete(MESSAGES)).toBe('First');
});

test('lists the models in order', async () => {
  const server = await startAiServer(createResponder(200, { data: [{ id: 'small' }, { id: 'large' }] }));

  expect(await createClient(server.endpoint).listModels()).toEqual(['large', 'small']);
});

test('requests the models with a GET', async () => {
  const server = await startAiServer(createResponder(200, { data: [] }));

  await createClient(server.endpoint).listModels();

  expect(server.requests).toMatchObject([{ method: 'GET', path: '/v1/models', body: '' }]);
});

test("asks for Anthropic's models with the headers of its own API", async () => {
  const fetchReply = jest.fn().mockResolvedValue(Response.json({ data: [] }));

  await createClient('https://api.anthropic.com/v1', { type: 'cloud' }, fetchReply).listModels();

  expect(fetchReply.mock.calls[0][1].headers).toEqual({
    Accept: 'application/json',
    'x-api-key': 'sk-1',
    'anthropic-version': '2023-06-01',
  });
});

test.each([
  [401, 'Check your API key'],
  [429, 'Rate limited, try later'],
  [404, 'The AI service answered with status 404'],
  [503, 'The AI service answered with status 503'],
])('status %i reads "%s"', async (status, expectedText) => {
  const server = await startAiServer(createResponder(status));

  expect(await createClient(server.endpoint).complete(MESSAGES).catch(translateError)).toBe(expectedText);
});

test('keeps the explanation of the service, without the key', async () => {
  const server = await startAiServer(createResponder(403, { error: { message: 'sk-1 has no credit' } }));

  await expect(createClient(server.endpoint).complete(MESSAGES)).rejects.toMatchObject({
    values: { detail: '… has no credit' },
  });
});

test.each([
  ['HTML', 'aiMalformedReply', createResponder(200, '<html></html>')],
  ['JSON without choices', 'aiMalformedReply', createResponder(200, { text: 'Hello' })],
  ['50,001 characters', 'aiMalformedReply', createAnswerResponder('a'.repeat(50_001))],
  ['no choice', 'aiEmptyReply', createResponder(200, { choices: [] })],
  ['null content', 'aiEmptyReply', createAnswerResponder(null)],
  ['only unfinished reasoning', 'aiEmptyReply', createAnswerResponder('<think>First,')],
])('a reply of %s fails with %s', async (_description, code, respond) => {
  const server = await startAiServer(respond);

  await expect(createClient(server.endpoint).complete(MESSAGES)).rejects.toMatchObject({ code });
});

describe('timeout', () => {
  async function completeAfterDelay(delayMs: number): Promise<string> {
    const server = await startAiServer((response) => {
      jest.advanceTimersByTime(delayMs);
      createAnswerResponder('In time')(response);
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
    registerCleanup(() => jest.useRealTimers());
    return createClient(server.endpoint).complete(MESSAGES).catch(translateError);
  }

  test('an answer just before 30 s is returned', async () => {
    expect(await completeAfterDelay(29_999)).toBe('In time');
  });

  test('after 30 s the service counts as not responding', async () => {
    expect(await completeAfterDelay(30_000)).toBe('AI service not responding');
  });

  test('a body that ignores the abort, as on Android, times out too', async () => {
    jest.useFakeTimers();
    registerCleanup(() => jest.useRealTimers());
    const fetchHeadersOnly: Fetch = async () => ({ status: 200, text: () => new Promise(() => undefined) });
    const errorText = createClient('http://localhost', {}, fetchHeadersOnly).complete(MESSAGES).catch(translateError);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await errorText).toBe('AI service not responding');
  });
});

test('aborting ends a request that has no reply', async () => {
  const controller = new AbortController();
  const server = await startAiServer(() => controller.abort());

  await expect(createClient(server.endpoint).complete(MESSAGES, controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('a refused connection names the host', async () => {
  const host = `127.0.0.1:${await findFreePort()}`;

  await expect(createClient(`http://${host}`).complete(MESSAGES)).rejects.toMatchObject({
    code: 'aiUnreachable',
    values: { host },
  });
});

test.each([301, 302, 307, 308])('a %i redirect is not followed', async (status) => {
  const target = await startAiServer();
  const server = await startAiServer((response) => response.writeHead(status, { Location: target.endpoint }).end());

  await expect(createClient(server.endpoint).complete(MESSAGES)).rejects.toMatchObject({ code: 'aiRedirected' });
  expect(target.requests).toEqual([]);
});

test('a cloud provider sends nothing over HTTP', async () => {
  const server = await startAiServer();

  await expect(createClient(server.endpoint, { type: 'cloud' }).complete(MESSAGES)).rejects.toMatchObject({
    code: 'aiEndpointRefused',
  });
  expect(server.requests).toEqual([]);
});
