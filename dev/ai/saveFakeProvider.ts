import { createEmptyProvider } from '../../src/features/ai/providers/providerFormSchema';
import { type ProviderInput, saveProvider } from '../../src/features/ai/providers/providerRecords';
import type { AiProvider } from '../../src/storage/createAiStores';
import type { Stores } from '../../src/storage/createStores';
import { FAKE_AI_ENDPOINT } from './fakeAi';

/** Saves the fake service as the cloud provider, unless `changes` describe another. */
export function saveFakeProvider(stores: Stores, changes: Partial<ProviderInput> = {}): Promise<AiProvider> {
  const fields = { endpoint: FAKE_AI_ENDPOINT, model: 'canned', apiKey: 'test-key' };
  return saveProvider(stores, { ...createEmptyProvider('cloud'), ...fields, ...changes });
}
