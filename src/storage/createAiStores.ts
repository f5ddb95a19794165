import { z } from 'zod';
import { parseUrl } from '../services/ai/findUrlProblem';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import { createValueStore, type ValueStore } from './createValueStore';
import type { RecordStorage } from './RecordStorage';

/** In display order, from the most private to the least. */
export const AI_PROVIDER_TYPES = ['ondevice', 'server', 'cloud'] as const;

const endpointSchema = z.string().refine((text) => parseUrl(text) !== null);

/** There is at most one provider of each type. The on-device model needs no record. */
const providerSchema = z.object({
  id: z.string(),
  type: z.enum(['server', 'cloud']),
  endpoint: endpointSchema,
  model: z.string(),
  contextTokenCount: z.int().positive(),
  secretRef: z.string().nullable(),
  isEnabled: z.boolean(),
});

const consentSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  providerId: z.string(),
  endpoint: endpointSchema,
  includesSchema: z.boolean(),
  grantedAt: z.iso.datetime(),
});

const messageSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The endpoint that received or wrote the message. Null for the on-device model. */
  endpoint: endpointSchema.nullable(),
  createdAt: z.iso.datetime(),
});

const chatSchema = z.object({
  /** The id of the profile. */
  id: z.string(),
  draft: z.string(),
  /** Null until the user picks a provider or sends a question. */
  providerType: z.enum(AI_PROVIDER_TYPES).nullable(),
  includesSchema: z.boolean(),
});

const modelSourceSchema = z.object({
  url: z.string(),
  /** The total size of the download in progress, once it is known. */
  expectedByteCount: z.number().nullable(),
});

export type AiProviderType = (typeof AI_PROVIDER_TYPES)[number];
export type AiProvider = z.infer<typeof providerSchema>;
export type AiConsent = z.infer<typeof consentSchema>;
export type AiMessage = z.infer<typeof messageSchema>;
export type AiChat = z.infer<typeof chatSchema>;
export type AiModelSource = z.infer<typeof modelSourceSchema>;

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
