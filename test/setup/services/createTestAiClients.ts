import { runInThisContext } from 'node:vm';
import { createChatCompletionsClient, type Fetch } from '../../../src/services/ai/createChatCompletionsClient';
import type { AiClientFactory } from '../../../src/services/AiClient';
import { FAKE_AI_ENDPOINT, fakeAiClient, fetchFakeAi } from '../../../dev/ai/fakeAi';

export interface TestAiClients extends AiClientFactory {
  readonly requestedUrls: string[];
}

/** Remote clients are real, and reach only the fake service and loopback. */
export function createTestAiClients(): TestAiClients {
  const requestedUrls: string[] = [];

  const fetchLocally: Fetch = async (url, options) => {
    requestedUrls.push(url);
    if (url.startsWith(`${FAKE_AI_ENDPOINT}/`)) return fetchFakeAi(url, options);
    if (!url.startsWith('http://127.0.0.1:')) throw new Error(`url ${url} is not a test server`);
    // The phone presets replace `fetch` with a stub inside Jest's context. Node's own context keeps the real one.
    const nodeFetch: Fetch = runInThisContext('fetch');
    return nodeFetch(url, options);
  };

  return {
    requestedUrls,
    createRemoteClient: (options) => createChatCompletionsClient(fetchLocally, options),
    createOnDeviceClient: () => fakeAiClient,
  };
}
