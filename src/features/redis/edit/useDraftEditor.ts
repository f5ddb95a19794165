import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueChangedError } from '../../../engines/redis/edit/ValueChangedError';
import { parseName } from '../../../engines/redis/redisStrings';
import { hasErrorCode } from '../../../errors/hasErrorCode';
import { useServices } from '../../../services/ServicesContext';
import type { RedisDraft } from '../../../storage/createRedisDraftStore';
import { useStores } from '../../StoresContext';
import { useExclusiveMutation } from '../../useExclusiveMutation';
import type { DraftControls } from '../../workspace/DraftSheetFrame';
import { type StoredDraft, useStoredDraft } from '../../workspace/useStoredDraft';
import { useOpenKey } from '../useOpenKey';
import { type DraftProblems, findDraftProblems } from './findDraftProblems';
import { useWriteKey } from './useWriteKey';
import { writeDraft } from './writeDraft';

export interface DraftEditor extends StoredDraft<RedisDraft>, DraftControls {
  /** Empty until the first attempt to save. */
  problems: DraftProblems;
}

export function useDraftEditor(initialDraft: RedisDraft, onClose: () => void): DraftEditor {
  const { t } = useTranslation(['redis', 'shared']);
  const { playHaptic } = useServices();
  const writeKey = useWriteKey();
  const openKey = useOpenKey();
  const storedDraft = useStoredDraft(useStores().redisDrafts, initialDraft, onClose);
  const { draft, changeDraft, closeDraft } = storedDraft;
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { error, isPending, mutate, reset } = useExclusiveMutation({
    async mutationFn(content: RedisDraft) {
      const key = parseName(content.keyText);
      await writeKey({
        key,
        runWrite: (target) => writeDraft(target, content),
        successText: t(content.isNewKey ? 'editor.created' : 'editor.saved'),
        createsName: content.isNewKey,
      });
      closeDraft();
      if (content.isNewKey) openKey(key);
    },
    onError(writeError, { isOutcomeUnknown }) {
      playHaptic('error');
      // This attempt wrote nothing, but an earlier one may have.
      if (!hasErrorCode(writeError, 'writeOutcomeUnknown')) changeDraft({ isOutcomeUnknown });
    },
  });

  function saveDraft(original: RedisDraft['original']): void {
    setIsSubmitted(true);
    if (Object.values(findDraftProblems(draft)).some(Boolean)) return playHaptic('error');
    // The mark is stored first, because the app may end before the reply arrives.
    changeDraft({ isOutcomeUnknown: true });
    mutate({ ...draft, original });
  }

  function continueAsNew(isNewKey: boolean): void {
    reset();
    changeDraft({ isNewKey, original: null });
  }

  function getMainAction(): DraftEditor['mainAction'] {
    if (error instanceof ValueChangedError)
      return { label: t('editor.replace'), onPress: () => saveDraft(error.current) };
    if (hasErrorCode(error, 'redisKeyMissing', 'redisTypeChanged', 'redisValueTooLarge')) {
      return { label: t('editor.continueAsKey'), onPress: () => continueAsNew(true) };
    }
    if (hasErrorCode(error, 'redisMemberMissing')) {
      return { label: t('editor.continueAsMember'), onPress: () => continueAsNew(false) };
    }
    return { label: t('shared:save'), onPress: () => saveDraft(draft.original) };
  }

  return {
    ...storedDraft,
    problems: isSubmitted ? findDraftProblems(draft) : {},
    error,
    isSaving: isPending,
    mainAction: getMainAction(),
  };
}
