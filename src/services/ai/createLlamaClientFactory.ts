import type { CompletionParams, ContextParams } from 'llama.rn';
import { AppError } from '../../errors/AppError';
import { getErrorMessage } from '../../errors/getErrorMessage';
import { throwIfAborted } from '../../errors/throwIfAborted';
import { type AiClient, ANSWER_TOKEN_COUNT, type ChatMessage, ON_DEVICE_CONTEXT_TOKEN_COUNT } from '../AiClient';
import { extractAnswer } from './extractAnswer';

/** llama.rn's context as its native code behaves, which differs from its declared types. */
export interface LlamaContext {
  /** `content` is absent when it is empty. */
  completion(parameters: CompletionParams, onToken: () => void): Promise<{ text: string; content?: string }>;
  /** Returns no promise. */
  stopCompletion(): unknown;
  release(): Promise<void>;
}

type InitLlama = (parameters: ContextParams) => Promise<LlamaContext>;

async function generateText(context: LlamaContext, messages: ChatMessage[], signal?: AbortSignal): Promise<string> {
  function stopIfAborted(): void {
    if (signal?.aborted) context.stopCompletion();
  }

  throwIfAborted(signal);
  signal?.addEventListener('abort', stopIfAborted);
  try {
    // llama.rn clears its stop flag when generation starts, so the signal is checked again at each token.
    const { content, text } = await context.completion(
      { messages, n_predict: ANSWER_TOKEN_COUNT, temperature: 0.2, enable_thinking: false },
      stopIfAborted,
    );
    throwIfAborted(signal);
    return content ?? text;
  } finally {
    signal?.removeEventListener('abort', stopIfAborted);
  }
}

/** Its clients hold the model in memory for one answer only, and run in turn so that it is never loaded twice. */
export function createLlamaClientFactory(initLlama: InitLlama): (modelPath: string) => AiClient {
  let previousRun: Promise<unknown> = Promise.resolve();

  async function runModel(modelPath: string, messages: ChatMessage[], signal?: AbortSignal): Promise<string> {
    let context: LlamaContext | undefined;
    try {
      throwIfAborted(signal);
      context = await initLlama({ model: modelPath, n_ctx: ON_DEVICE_CONTEXT_TOKEN_COUNT, n_parallel: 1 });
      return await generateText(context, messages, signal);
    } catch (error) {
      const detail = getErrorMessage(error);
      throw new AppError('aiModelFailed', `llama.rn failed: ${detail}`, { detail });
    } finally {
      await context?.release();
    }
  }

  return (modelPath) => ({
    async complete(messages, signal) {
      const run = previousRun.then(() => runModel(modelPath, messages, signal));
      previousRun = Promise.allSettled([run]);
      return extractAnswer(await run);
    },
  });
}
