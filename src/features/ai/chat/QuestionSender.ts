import { createStore } from 'zustand/vanilla';
import { type AiClient, ON_DEVICE_CONTEXT_TOKEN_COUNT } from '../../../services/AiClient';
import type { Services } from '../../../services/Services';
import type { AiProvider } from '../../../storage/createAiStores';
import type { Stores } from '../../../storage/createStores';
import type { SchemaObject } from '../schema/SchemaObject';
import { readApiKey } from '../providers/providerRecords';
import { buildPrompt, type Prompt, type PromptInput } from './buildPrompt';
import { grantConsent, hasConsent } from './consents';
import { getHistory, saveExchange } from './threads';

export interface OnDeviceProvider {
  type: 'ondevice';
  endpoint: null;
  modelPath: string;
}

export interface Question {
  text: string;
  provider: AiProvider | OnDeviceProvider;
  /** Null while "Include schema" is off. */
  loadSchema: (() => Promise<SchemaObject[]>) | null;
}

export interface ConsentRequest {
  provider: AiProvider;
  prompt: Prompt;
  onAnswer(isGranted: boolean): void;
}

export type SendState =
  | { status: 'idle' | 'stopped' }
  | { status: 'sending'; questionText: string }
  | { status: 'awaitingConsent'; request: ConsentRequest }
  | { status: 'failed'; error: unknown };

interface QuestionSenderOptions {
  services: Pick<Services, 'aiClients' | 'createUuid'>;
  stores: Stores;
  profileId: string;
  family: PromptInput['family'];
}

/** The only path from a connection to an AI provider. It has no access to the database, so it cannot run an answer. */
export class QuestionSender {
  readonly state = createStore<SendState>(() => ({ status: 'idle' }));
  private readonly options: QuestionSenderOptions;
  private controller = new AbortController();

  constructor(options: QuestionSenderOptions) {
    this.options = options;
  }

  async preparePrompt({ text, provider, loadSchema }: Question): Promise<Prompt> {
    const { stores, profileId, family } = this.options;
    return buildPrompt({
      family,
      question: text,
      schemaObjects: loadSchema && (await loadSchema()),
      history: getHistory(stores, { profileId, endpoint: provider.endpoint }),
      contextTokenCount: provider.type === 'ondevice' ? ON_DEVICE_CONTEXT_TOKEN_COUNT : provider.contextTokenCount,
    });
  }

  /** Resolves to true once the question and its answer are in the thread. A failure goes to `state`. */
  async sendQuestion(question: Question): Promise<boolean> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const { services, stores, profileId } = this.options;
    const { text, provider } = question;
    const setState = (state: SendState): void => {
      if (!signal.aborted) this.state.setState(state, true);
    };

    try {
      setState({ status: 'sending', questionText: text });
      const prompt = await this.preparePrompt(question);
      const isAllowed = !signal.aborted && (await this.obtainConsent(provider, prompt));
      setState(isAllowed ? { status: 'sending', questionText: text } : { status: 'idle' });
      if (!isAllowed) return false;

      const client = await this.createClient(provider);
      const answer = await client.complete(prompt.messages, signal);
      if (signal.aborted) return false;
      saveExchange(stores, { profileId, endpoint: provider.endpoint, question: text, answer }, services.createUuid);
      setState({ status: 'idle' });
      return true;
    } catch (error) {
      setState({ status: 'failed', error });
      return false;
    }
  }

  abortQuestion(nextStatus: 'idle' | 'stopped'): void {
    this.controller.abort();
    const state = this.state.getState();
    if (state.status === 'awaitingConsent') state.request.onAnswer(false);
    this.state.setState({ status: nextStatus }, true);
  }

  /** An own server needs consent too, because nothing shows that its endpoint is not a cloud service. */
  private async obtainConsent(provider: Question['provider'], prompt: Prompt): Promise<boolean> {
    if (provider.type === 'ondevice') return true;
    const { stores, profileId } = this.options;
    const scope = { profileId, provider, includesSchema: prompt.schemaObjectCount !== null };
    if (hasConsent(stores, scope)) return true;

    const isGranted = await new Promise<boolean>((onAnswer) =>
      this.state.setState({ status: 'awaitingConsent', request: { provider, prompt, onAnswer } }, true),
    );
    if (isGranted) grantConsent(stores, scope);
    return isGranted;
  }

  private async createClient(provider: Question['provider']): Promise<AiClient> {
    const { services, stores } = this.options;
    if (provider.type === 'ondevice') return services.aiClients.createOnDeviceClient(provider.modelPath);
    return services.aiClients.createRemoteClient({ ...provider, apiKey: await readApiKey(stores, provider) });
  }
}
