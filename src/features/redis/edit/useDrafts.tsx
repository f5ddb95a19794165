import type { ReactNode } from 'react';
import type { Entry } from '../../../engines/redis/collections/Collection';
import type { KeyType } from '../../../engines/redis/keys/KeyType';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../StoresContext';
import { useOpenDraft } from '../../workspace/useOpenDraft';
import { useRedisScope } from '../useRedisScope';
import { DraftSheet } from './DraftSheet';
import { type DraftContent, formatEntry, NEW_KEY_CONTENT } from './draftText';

export interface Drafts {
  sheet: ReactNode;
  banner: ReactNode;
  startNewKey: () => void;
  /** Without `original`, the draft is a new member. */
  startEdit: (keyId: string, type: KeyType, original?: Entry) => void;
}

export function useDrafts(): Drafts {
  const { session, databaseIndex } = useRedisScope();
  const services = useServices();
  const profileId = session.profile.id;
  const { openDraft, setOpenDraft, closeDraft, banner } = useOpenDraft(
    useStores().redisDrafts,
    (draft) => draft.databaseIndex === databaseIndex,
  );

  function startDraft(content: Partial<DraftContent>): void {
    setOpenDraft({ ...NEW_KEY_CONTENT, ...content, id: services.createUuid(), profileId, databaseIndex });
  }

  return {
    sheet: openDraft && <DraftSheet key={openDraft.id} initialDraft={openDraft} onClose={closeDraft} />,
    banner,
    startNewKey: () => startDraft({}),
    startEdit: (keyText, type, original) =>
      startDraft({ keyText, type, isNewKey: false, ...(original && { original, ...formatEntry(original) }) }),
  };
}
