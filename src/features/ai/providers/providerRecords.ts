import type { RemoteProviderType } from '../../../services/AiClient';
import { switchSecretRef } from '../../../sessions/switchSecretRef';
import type { AiProvider } from '../../../storage/createAiStores';
import type { Stores } from '../../../storage/createStores';

export type ProviderInput = Omit<AiProvider, 'id' | 'secretRef'> & { apiKey: string };

/** Returns an empty string when there is no key, as after a restore onto another device. */
export async function readApiKey({ profileSecrets }: Stores, provider: AiProvider): Promise<string> {
  return (await profileSecrets.read(provider.secretRef))?.password ?? '';
}

/** The key goes under a new keychain entry, so a failure never leaves an endpoint paired with the key of another. */
export async function saveProvider(stores: Stores, { apiKey, ...fields }: ProviderInput): Promise<AiProvider> {
  const { aiProviders, aiConsents, profileSecrets } = stores;
  const secretRef = apiKey === '' ? null : await profileSecrets.add({ password: apiKey });
  const previousSecretRef = aiProviders.find(fields.type)?.secretRef ?? null;
  const provider = { ...fields, id: fields.type, secretRef };
  await switchSecretRef(profileSecrets, { previousSecretRef, secretRef }, () => aiProviders.save(provider));
  aiConsents.removeWhere((consent) => consent.providerId === provider.id && consent.endpoint !== provider.endpoint);
  return provider;
}

export async function removeProvider(stores: Stores, type: RemoteProviderType): Promise<void> {
  await stores.profileSecrets.remove(stores.aiProviders.find(type)?.secretRef ?? null);
  stores.aiConsents.removeWhere((consent) => consent.providerId === type);
  stores.aiProviders.remove(type);
}
