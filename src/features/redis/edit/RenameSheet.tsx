import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renameKey } from '../../../engines/redis/edit/keyEdits';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { parseName } from '../../../engines/redis/redisStrings';
import { TextPromptSheet } from '../../../ui/TextPromptSheet';
import { ProductionBanner } from '../../data-grid/commit/ProductionBanner';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useOpenKey } from '../useOpenKey';
import { useWriteKey } from './useWriteKey';

export function RenameSheet({ details, onClose }: { details: KeyDetails; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const { profile } = useWorkspace();
  const writeKey = useWriteKey();
  const openKey = useOpenKey();

  function submitName(text: string): Promise<void> {
    const newKey = parseName(text);
    return writeKey({
      key: details.key,
      runWrite: (target) => renameKey(target, newKey).then(() => openKey(newKey)),
      successText: t('key.renamed'),
      createsName: true,
    });
  }

  return (
    <TextPromptSheet
      title={t('key.renameTitle')}
      label={t('editor.key')}
      message={t('key.renameHint')}
      variant="code"
      initialValue={details.id}
      submitLabel={t('shared:rename')}
      onSubmit={submitName}
      onClose={onClose}
    >
      <ProductionBanner profile={profile} />
    </TextPromptSheet>
  );
}
