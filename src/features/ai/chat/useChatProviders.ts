import { useStore } from 'zustand';
import { AI_PROVIDER_TYPES, type AiProviderType } from '../../../storage/createAiStores';
import { useStores } from '../../StoresContext';
import { useModelManager } from '../model/ModelManagerProvider';
import type { Question } from './QuestionSender';

interface ChatProviders {
  offeredTypes: AiProviderType[];
  providerType: AiProviderType;
  /** Undefined while the selected type is not set up or is turned off. */
  provider: Question['provider'] | undefined;
}

/** Without an offered `preferredType`, selects the most private provider that is ready. */
export function useChatProviders(preferredType: AiProviderType | null): ChatProviders {
  const modelManager = useModelManager();
  const isModelReady = useStore(modelManager.state, (state) => state.status === 'ready');
  const remoteProviders = useStore(useStores().aiProviders);

  function findProvider(type: AiProviderType): Question['provider'] | undefined {
    if (type === 'ondevice') return { type, endpoint: null, modelPath: modelManager.getModelPath() };
    return remoteProviders.find((provider) => provider.type === type && provider.isEnabled);
  }

  const offeredTypes = AI_PROVIDER_TYPES.filter((type) => type !== 'ondevice' || isModelReady);
  const providerType =
    offeredTypes.find((type) => type === preferredType) ?? offeredTypes.find(findProvider) ?? 'server';
  return { offeredTypes, providerType, provider: findProvider(providerType) };
}
