import { fetch } from 'expo/fetch';
import { initLlama } from 'llama.rn';
import { createChatCompletionsClient } from '../ai/createChatCompletionsClient';
import { createLlamaClientFactory } from '../ai/createLlamaClientFactory';
import type { AiClientFactory } from '../AiClient';

export function createAiClients(): AiClientFactory {
  return {
    createRemoteClient: (options) => createChatCompletionsClient(fetch, options),
    createOnDeviceClient: createLlamaClientFactory(initLlama),
  };
}
