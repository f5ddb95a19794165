import type { Services } from '../../src/services/Services';
import { createStores } from '../../src/storage/createStores';
import { saveFakeProvider } from './saveFakeProvider';

/** Gives the default install a provider when it has none. A named install, as in browser tests, starts empty. */
export async function addFakeAiProvider(services: Services): Promise<Services> {
  if (new URLSearchParams(location.search).has('install')) return services;
  const stores = createStores(services);
  if (stores.aiProviders.getState().length === 0) await saveFakeProvider(stores);
  return services;
}
