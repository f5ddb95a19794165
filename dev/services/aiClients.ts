import { createChatCompletionsClient, type Fetch } from '../../src/services/ai/createChatCompletionsClient';
import type { AiClientFactory } from '../../src/services/AiClient';
import { FAKE_AI_ENDPOINT, fakeAiClient, fetchFakeAi } from '../ai/fakeAi';

/** Unlike a phone, a browser reaches a real endpoint only if it allows cross-origin requests. */
const fetchInPreview: Fetch = (url, options) =>
  url.startsWith(`${FAKE_AI_ENDPOINT}/`) ? fetchFakeAi(url, options) : fetch(url, options);

export const aiClients: AiClientFactory = {
  createRemoteClient: (options) => createChatCompletionsClient(fetchInPreview, options),
  createOnDeviceClient: () => fakeAiClient,
};
