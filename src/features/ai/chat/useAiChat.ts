import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../services/ServicesContext';
import type { AiChat, AiMessage, AiProviderType } from '../../../storage/createAiStores';
import { announceText } from '../../../ui/announceText';
import { dismissKeyboard } from '../../../ui/dismissKeyboard';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useHandover } from '../../workspace/useHandover';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useAiFamily } from '../families/useAiFamily';
import { useSchemaQuery } from '../schema/useSchemaQuery';
import type { Prompt } from './buildPrompt';
import { type Question, QuestionSender, type SendState } from './QuestionSender';
import { getThread } from './threads';
import { useChatProviders } from './useChatProviders';

type ChatSettings = Omit<AiChat, 'id'>;

const DEFAULT_SETTINGS: ChatSettings = { draft: '', providerType: null, includesSchema: false };

/** What can be done with the draft once a provider is ready. */
export interface DraftActions {
  sendDraft(): Promise<void>;
  previewPrompt(): Promise<Prompt>;
}

export interface AiChatModel extends ChatSettings {
  providerType: AiProviderType;
  offeredTypes: AiProviderType[];
  messages: AiMessage[];
  sendState: SendState;
  draftActions: DraftActions | undefined;
  updateChat(changes: Partial<ChatSettings>): void;
  stopQuestion(): void;
  clearThread(): void;
}

export function useAiChat(): AiChatModel {
  const { t } = useTranslation('ai');
  const services = useServices();
  const stores = useStores();
  const queryClient = useQueryClient();
  const schemaQuery = useSchemaQuery();
  const family = useAiFamily();
  const { showError } = useToast();
  const { profile, aiDraft } = useWorkspace();
  const [sender] = useState(() => new QuestionSender({ services, stores, profileId: profile.id, family }));

  const getSettings = (): ChatSettings => stores.aiChats.find(profile.id) ?? DEFAULT_SETTINGS;
  const { draft, includesSchema, providerType: preferredType } = useStore(stores.aiChats, getSettings);
  const { offeredTypes, providerType, provider } = useChatProviders(preferredType);
  const question: Question | undefined = provider && {
    text: draft.trim(),
    provider,
    loadSchema: includesSchema ? () => queryClient.fetchQuery(schemaQuery) : null,
  };

  function updateChat(changes: Partial<ChatSettings>): void {
    try {
      stores.aiChats.save({ ...getSettings(), ...changes, id: profile.id });
    } catch (error) {
      showError(error);
    }
  }

  async function sendQuestion(sentQuestion: Question): Promise<void> {
    dismissKeyboard();
    if (await sender.sendQuestion(sentQuestion)) {
      // "Ask AI" may have added to the draft in the meantime.
      updateChat({ draft: getSettings().draft.replace(sentQuestion.text, '').trim(), providerType });
      announceText(t('thread.answered'));
    } else if (sender.state.getState().status === 'failed') {
      services.playHaptic('error');
    }
  }

  useHandover(aiDraft, (text) => {
    const currentDraft = getSettings().draft;
    if (!currentDraft.includes(text.trim())) updateChat({ draft: `${currentDraft}\n\n${text}`.trim() });
  });
  useEffect(() => () => sender.abortQuestion('idle'), [sender]);

  return {
    draft,
    includesSchema,
    providerType,
    offeredTypes,
    messages: useStore(
      stores.aiMessages,
      useShallow((messages) => getThread(messages, profile.id)),
    ),
    sendState: useStore(sender.state),
    draftActions: question && {
      sendDraft: () => sendQuestion(question),
      previewPrompt: () => sender.preparePrompt(question),
    },
    updateChat,
    stopQuestion: () => sender.abortQuestion('stopped'),
    clearThread() {
      sender.abortQuestion('idle');
      stores.aiMessages.removeWhere((message) => message.profileId === profile.id);
    },
  };
}
