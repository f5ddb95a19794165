import * as v from 'valibot';
import { parseUrl } from '../services/ai/findUrlProblem';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';
import { finiteNumberSchema, positiveIntegerSchema, timestampSchema } from './scalarSchemas';

/** In display order, from the most private to the least. */
export const AI_PROVIDER_TYPES = ['ondevice', 'server', 'cloud'] as const;

const endpointSchema = v.pipe(
  v.string(),
  v.check((text) => parseUrl(text) !== null),
);

/** There is at most one provider of each type. The on-device model needs no record. */
const providerSchema = v.object({
  id: v.string(),
  type: v.picklist(['server', 'cloud']),
  endpoint: endpointSchema,
  model: v.string(),
  contextTokenCount: positiveIntegerSchema,
  secretRef: v.nullable(v.string()),
  isEnabled: v.boolean(),
});

const consentSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  providerId: v.string(),
  endpoint: endpointSchema,
  includesSchema: v.boolean(),
  grantedAt: timestampSchema,
});

const messageSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  /** The endpoint that received or wrote the message. Null for the on-device model. */
  endpoint: v.nullable(endpointSchema),
  createdAt: timestampSchema,
});

const chatSchema = v.object({
  /** The id of the profile. */
  id: v.string(),
  draft: v.string(),
  /** Null until the user picks a provider or sends a question. */
  providerType: v.nullable(v.picklist(AI_PROVIDER_TYPES)),
  includesSchema: v.boolean(),
});

const modelSourceSchema = v.object({
  url: v.string(),
  /** The total size of the download in progress, once it is known. */
  expectedByteCount: v.nullable(finiteNumberSchema),
});

export type AiProviderType = (typeof AI_PROVIDER_TYPES)[number];
export type AiProvider = v.InferOutput<typeof providerSchema>;
export type AiConsent = v.InferOutput<typeof consentSchema>;
export type AiMessage = v.InferOutput<typeof messageSchema>;
export type AiChat = v.InferOutput<typeof chatSchema>;
export type AiModelSource = v.InferOutput<typeof modelSourceSchema>;

export interface AiStores {
  aiProviders: CollectionStore<AiProvider>;
  aiConsents: CollectionStore<AiConsent>;
  aiMessages: CollectionStore<AiMessage>;
  aiChats: CollectionStore<AiChat>;
  aiModelSource: ValueStore<AiModelSource>;
}

export function createAiStores(storage: RecordStorage): AiStores {
  return {
    aiProviders: createCollectionStore(storage, 'aiProviders', providerSchema),
    aiConsents: createCollectionStore(storage, 'aiConsents', consentSchema),
    aiMessages: createCollectionStore(storage, 'aiMessages', messageSchema),
    aiChats: createCollectionStore(storage, 'aiChats', chatSchema),
    aiModelSource: createValueStore(storage, 'aiModelSource', modelSourceSchema, { url: '', expectedByteCount: null }),
  };
}

export function removeAiRecords(stores: AiStores, profileId: string): void {
  stores.aiConsents.removeWhere((consent) => consent.profileId === profileId);
  stores.aiMessages.removeWhere((message) => message.profileId === profileId);
  stores.aiChats.remove(profileId);
}
