import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { Entry } from '../../../engines/redis/collections/Collection';
import type { KeyType } from '../../../engines/redis/keys/KeyType';
import { useServices } from '../../../services/ServicesContext';
import type { RedisDraft } from '../../../storage/createRedisDraftStore';
import { useStores } from '../../StoresContext';
import { UnsavedEditBanner } from '../../workspace/UnsavedEditBanner';
import { useRedisScope } from '../useRedisScope';
import { DraftSheet } from './DraftSheet';
import { type DraftContent, formatEntry, NEW_KEY_CONTENT } from './draftText';

export interface Drafts {
  sheet: ReactNode;
  /** Offers an edit that was still open when the app ended. */
  banner: ReactNode;
  startNewKey: () => void;
  /** Without `original`, the draft is a new member. */
  startEdit: (keyId: string, type: KeyType, original?: Entry) => void;
}

export function useDrafts(): Drafts {
  const { session, databaseIndex } = useRedisScope();
  const services = useServices();
  const profileId = session.profile.id;
  const [openDraft, setOpenDraft] = useState<RedisDraft | null>(null);
  const storedDraft = useStore(useStores().redisDrafts, (drafts) =>
    openDraft
      ? undefined
      : drafts.find((draft) => draft.profileId === profileId && draft.databaseIndex === databaseIndex),
  );

  function startDraft(content: Partial<DraftContent>): void {
    setOpenDraft({ ...NEW_KEY_CONTENT, ...content, id: services.createUuid(), profileId, databaseIndex });
  }

  return {
    sheet: openDraft && <DraftSheet key={openDraft.id} initialDraft={openDraft} onClose={() => setOpenDraft(null)} />,
    banner: storedDraft && <UnsavedEditBanner onContinue={() => setOpenDraft(storedDraft)} />,
    startNewKey: () => startDraft({}),
    startEdit: (keyText, type, original) =>
      startDraft({ keyText, type, isNewKey: false, ...(original && { original, ...formatEntry(original) }) }),
  };
}
