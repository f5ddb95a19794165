export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface AiClient {
  /** Resolves to the answer as Markdown, which is never empty. */
  complete(messages: ChatMessage[], signal?: AbortSignal): Promise<string>;
}

export interface RemoteAiClient extends AiClient {
  listModels(signal?: AbortSignal): Promise<string[]>;
}

export type RemoteProviderType = 'server' | 'cloud';

export interface RemoteAiOptions {
  type: RemoteProviderType;
  /** The URL that `/chat/completions` and `/models` are appended to. */
  endpoint: string;
  model: string;
  /** Empty for a server that needs none. */
  apiKey: string;
}

export interface AiClientFactory {
  createRemoteClient(options: RemoteAiOptions): RemoteAiClient;
  createOnDeviceClient(modelPath: string): AiClient;
}

export const ON_DEVICE_CONTEXT_TOKEN_COUNT = 4096;

/** The part of a model's context that a prompt leaves free. */
export const ANSWER_TOKEN_COUNT = 1024;
