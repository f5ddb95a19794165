import type { Services } from '../services/Services';
import { type AiStores, createAiStores } from './createAiStores';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import { type ColumnPreferenceStore, createColumnPreferenceStore } from './createColumnPreferenceStore';
import { createDocumentDraftStore, type DocumentDraftStore } from './createDocumentDraftStore';
import { createFirstLaunchStore, type FirstLaunch } from './createFirstLaunchStore';
import { createHistoryStore, type HistoryStore } from './createHistoryStore';
import { createPendingEditStore, type PendingEditStore } from './createPendingEditStore';
import { createProfileSecretStore, type ProfileSecretStore } from './createProfileSecretStore';
import { createQueryDraftStore, type QueryDraftStore } from './createQueryDraftStore';
import { createRedisDraftStore, type RedisDraftStore } from './createRedisDraftStore';
import { createSavedQueryStore, type SavedQueryStore } from './createSavedQueryStore';
import { createNoticeStore, type NoticeStore } from './createNoticeStore';
import { createSettingsStore, type Settings } from './createSettingsStore';
import { createSnippetStore, type SnippetStore } from './createSnippetStore';
import { createTrustStores, type TrustStores } from './createTrustStores';
import type { ValueStore } from './createValueStore';
import { type Profile, profileSchema } from './Profile';
import type { ReadableStore } from './ReadableStore';
import { RecordStorage, type UnreadableRecord } from './RecordStorage';

export interface Stores extends TrustStores, AiStores {
  unreadableRecords: ReadableStore<UnreadableRecord[]>;
  settings: ValueStore<Settings>;
  notices: NoticeStore;
  firstLaunch: ValueStore<FirstLaunch>;
  profiles: CollectionStore<Profile>;
  profileSecrets: ProfileSecretStore;
  history: HistoryStore;
  pendingEdits: PendingEditStore;
  columnPreferences: ColumnPreferenceStore;
  savedQueries: SavedQueryStore;
  queryDrafts: QueryDraftStore;
  documentDrafts: DocumentDraftStore;
  redisDrafts: RedisDraftStore;
  snippets: SnippetStore;
}

export function createStores(services: Pick<Services, 'keyValueStore' | 'secretStore' | 'createUuid'>): Stores {
  const storage = new RecordStorage(services.keyValueStore);
  const settings = createSettingsStore(storage);
  return {
    unreadableRecords: storage.unreadableRecords,
    notices: createNoticeStore(storage),
    settings,
    firstLaunch: createFirstLaunchStore(storage),
    profiles: createCollectionStore(storage, 'profiles', profileSchema),
    profileSecrets: createProfileSecretStore(services),
    history: createHistoryStore(storage, settings, services.createUuid),
    pendingEdits: createPendingEditStore(storage),
    columnPreferences: createColumnPreferenceStore(storage),
    savedQueries: createSavedQueryStore(storage, services.secretStore),
    queryDrafts: createQueryDraftStore(storage, services.secretStore),
    documentDrafts: createDocumentDraftStore(storage),
    redisDrafts: createRedisDraftStore(storage),
    snippets: createSnippetStore(storage),
    ...createTrustStores(storage),
    ...createAiStores(storage),
  };
}
