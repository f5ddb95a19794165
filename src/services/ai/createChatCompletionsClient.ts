import * as v from 'valibot';
import { truncateText } from '../../encoding/truncateText';
import { AppError } from '../../errors/AppError';
import type { RemoteAiClient, RemoteAiOptions } from '../AiClient';
import { findEndpointProblem, getEndpointHost, normalizeEndpoint } from './endpoints';
import { extractAnswer } from './extractAnswer';

const TIMEOUT_MS = 30_000;
const MAX_DETAIL_LENGTH = 300;
const ANTHROPIC_MODELS_URL = 'https://api.anthropic.com/v1/models';

export interface FetchOptions {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body: string | undefined;
  redirect: 'manual';
  credentials: 'omit';
  signal: AbortSignal;
}

export type Fetch = (url: string, options: FetchOptions) => Promise<Pick<Response, 'status' | 'text'>>;

const completionSchema = v.object({
  choices: v.array(v.object({ message: v.object({ content: v.nullish(v.string()) }) })),
});
const modelListSchema = v.object({ data: v.array(v.object({ id: v.string() })) });
const failureSchema = v.object({
  error: v.union([
    v.string(),
    v.pipe(
      v.object({ message: v.string() }),
      v.transform(({ message }) => message),
    ),
  ]),
});

function parseBody<Body>(text: string, schema: v.GenericSchema<unknown, Body>): Body | null {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}

function createStatusError(status: number, text: string, apiKey: string): AppError {
  const message = `endpoint replied with status ${status}`;
  if (status === 401) return new AppError('aiUnauthorized', message);
  if (status === 429) return new AppError('aiRateLimited', message);
  if (status >= 300 && status < 400) return new AppError('aiRedirected', message, { status });

  const serverMessage = parseBody(text, failureSchema)?.error ?? '';
  const detail = apiKey === '' ? serverMessage : serverMessage.replaceAll(apiKey, '…');
  return new AppError('aiRequestFailed', message, { status, detail: truncateText(detail, MAX_DETAIL_LENGTH) });
}

function getAuthenticationHeaders(url: string, apiKey: string): Record<string, string> {
  if (apiKey === '') return {};
  // This list is outside Anthropic's chat-completions compatibility, and takes the headers of its own API.
  if (url === ANTHROPIC_MODELS_URL) return { 'x-api-key': apiKey, 'anthropic-version': '2023-06-01' };
  return { Authorization: `Bearer ${apiKey}` };
}

/** On Android, `text()` of expo/fetch never settles once the request has been aborted or has failed. */
function readBody(response: Pick<Response, 'text'>, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('request was aborted before its body was complete'));
    signal.addEventListener('abort', rejectAsAborted);
    if (signal.aborted) rejectAsAborted();
    response.text().then(resolve, reject);
  });
}

/** `fetch` must honor `redirect`. React Native's own, which is built on XMLHttpRequest, does not. */
export function createChatCompletionsClient(fetch: Fetch, options: RemoteAiOptions): RemoteAiClient {
  const { type, endpoint, model, apiKey } = options;

  async function fetchText(
    path: string,
    body: object | undefined,
    signal: AbortSignal | undefined,
  ): Promise<{ status: number; text: string }> {
    const url = normalizeEndpoint(endpoint) + path;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          Accept: 'application/json',
          ...(body && { 'Content-Type': 'application/json' }),
          ...getAuthenticationHeaders(url, apiKey),
        },
        body: body && JSON.stringify(body),
        // A followed redirect would repeat the request at an address that the user has not agreed to.
        redirect: 'manual',
        credentials: 'omit',
        signal: controller.signal,
      });
      return { status: response.status, text: await readBody(response, controller.signal) };
    } catch (error) {
      if (signal?.aborted) throw error;
      if (controller.signal.aborted) throw new AppError('aiTimeout', `no complete reply within ${TIMEOUT_MS} ms`);
      throw new AppError('aiUnreachable', `request for ${path} failed`, { host: getEndpointHost(endpoint) });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function requestJson<Reply>(
    { path, body }: { path: string; body?: object },
    replySchema: v.GenericSchema<unknown, Reply>,
    signal: AbortSignal | undefined,
  ): Promise<Reply> {
    const problem = findEndpointProblem(endpoint, type);
    if (problem) throw new AppError('aiEndpointRefused', `endpoint of a ${type} provider has problem ${problem}`);

    const { status, text } = await fetchText(path, body, signal);
    if (status < 200 || status >= 300) throw createStatusError(status, text, apiKey);
    const reply = parseBody(text, replySchema);
    if (reply === null) throw new AppError('aiMalformedReply', `reply to ${path} is not the expected JSON`);
    return reply;
  }

  return {
    async complete(messages, signal) {
      // Sampling and length parameters are left out, because providers reject those that a model does not support.
      const request = { path: '/chat/completions', body: { model, messages, stream: false } };
      const { choices } = await requestJson(request, completionSchema, signal);
      return extractAnswer(choices[0]?.message.content);
    },
    async listModels(signal) {
      const { data } = await requestJson({ path: '/models' }, modelListSchema, signal);
      return [...new Set(data.map(({ id }) => id))].sort();
    },
  };
}
