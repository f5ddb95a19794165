import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry, Member } from '../../../engines/redis/collections/Collection';
import { COLLECTIONS } from '../../../engines/redis/collections/collections';
import type { CollectionDetails } from '../../../engines/redis/collections/createMemberFetcher';
import { isEditableSize } from '../../../engines/redis/edit/keyEdits';
import { Button } from '../../../ui/Button';
import { useToast } from '../../../ui/useToast';
import { ValueSheet } from '../../data-grid/viewers/ValueSheet';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import { useConfirmDelete } from '../edit/useConfirmDelete';
import { useWriteKey } from '../edit/useWriteKey';
import { getPreview } from '../getPreview';

interface MemberSheetProps {
  details: CollectionDetails;
  member: Member;
  onEdit: (original: Entry) => void;
  onClose: () => void;
}

export function MemberSheet({ details: { key, type, length }, member, onEdit, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation(['redis', 'shared', 'errors']);
  const { session } = useWorkspace();
  const { showError, showInfo } = useToast();
  const confirmDelete = useConfirmDelete();
  const writeKey = useWriteKey();
  const collection = COLLECTIONS[type];

  const deletion = useMutation({
    mutationFn: () =>
      writeKey({
        key,
        runWrite: (target) => collection.deleteMember(target, member),
        successText: t('members.deleted'),
      }),
    onError: (error) => showError(error),
    onSettled: onClose,
  });

  async function confirmAndDeleteMember(): Promise<void> {
    const deletesKey = length === 1 && type !== 'stream';
    const isConfirmed = await confirmDelete({
      title: t('members.deleteTitle'),
      message: t(deletesKey ? 'members.deleteLastMessage' : 'key.deleteMessage'),
      name: type === 'hash' || type === 'stream' ? member.label : member.value,
    });
    if (isConfirmed) deletion.mutate();
  }

  function editMember(): void {
    if (!isEditableSize(member.value)) return showInfo(t('errors:redisValueTooLarge'));
    onClose();
    onEdit(member);
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('shared:delete')}
        variant="secondary"
        color="danger"
        isLoading={deletion.isPending}
        style={styles.action}
        onPress={confirmAndDeleteMember}
      />
      {collection.updateMember && (
        <Button label={t('shared:edit')} isDisabled={deletion.isPending} style={styles.action} onPress={editMember} />
      )}
    </View>
  );

  return (
    <ValueSheet
      title={t(`members.sheetTitles.${type}`, { label: getPreview(member.label) })}
      cell={member.value}
      byteOffset={type === 'stream' ? undefined : 0}
      footer={session.isReadOnly ? undefined : footer}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
