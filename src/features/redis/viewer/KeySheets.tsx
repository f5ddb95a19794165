import { useQueryClient } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteKey, removeTtl } from '../../../engines/redis/edit/keyEdits';
import type { KeyDetails } from '../../../engines/redis/keys/describeKey';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';
import { useToast } from '../../../ui/useToast';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { RenameSheet } from '../edit/RenameSheet';
import { TtlSheet } from '../edit/TtlSheet';
import { useConfirmDelete } from '../edit/useConfirmDelete';
import { useWriteKey } from '../edit/useWriteKey';
import { getPreview } from '../getPreview';
import { getKeyQueryKey } from '../redisQueries';
import { useRedisScope } from '../useRedisScope';

export interface KeySheet {
  name: 'menu' | 'ttl' | 'rename';
  /** The key when the sheet opened. The sheet stays open if the key then disappears. */
  details: KeyDetails;
}

interface KeySheetsProps {
  sheet: KeySheet;
  setSheet: (sheet: KeySheet | null) => void;
}

export function KeySheets({ sheet: { name, details }, setSheet }: KeySheetsProps): ReactNode {
  const { t } = useTranslation(['redis', 'shared']);
  const scope = useRedisScope();
  const { closeObject } = useWorkspace();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const copyToClipboard = useCopyToClipboard();
  const confirmDelete = useConfirmDelete();
  const writeKey = useWriteKey();
  const { id, key, expiresAt } = details;
  const closeSheet = (): void => setSheet(null);

  if (name === 'ttl') return <TtlSheet details={details} onClose={closeSheet} />;
  if (name === 'rename') return <RenameSheet details={details} onClose={closeSheet} />;

  async function confirmAndDeleteKey(): Promise<void> {
    if (!(await confirmDelete({ title: t('key.deleteTitle'), message: t('key.deleteMessage'), name: key }))) return;
    await writeKey({ key, runWrite: deleteKey, successText: t('key.deleted') });
    closeObject();
  }

  const writeItems = [
    { label: t('ttl.set'), icon: Timer, onPress: () => setSheet({ name: 'ttl', details }) },
    expiresAt !== null && {
      label: t('ttl.remove'),
      icon: TimerOff,
      onPress: () => void writeKey({ key, runWrite: removeTtl, successText: t('ttl.removed') }).catch(showError),
    },
    { label: t('shared:rename'), icon: TextCursorInput, onPress: () => setSheet({ name: 'rename', details }) },
    {
      label: t('key.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmAndDeleteKey().catch(showError),
    },
  ];

  return (
    <MenuSheet
      title={getPreview(key)}
      items={[
        {
          label: t('shared:refresh'),
          icon: RefreshCw,
          onPress: () => void queryClient.invalidateQueries({ queryKey: getKeyQueryKey(scope, id) }),
        },
        { label: t('key.copyName'), icon: Copy, onPress: () => copyToClipboard(id) },
        ...(scope.session.isReadOnly ? [] : writeItems),
      ]}
      onClose={closeSheet}
    />
  );
}
