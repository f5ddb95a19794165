import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useLeaveGuard } from '../../workspace/useLeaveGuard';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { CommandSender } from './CommandSender';

/** Shows that MULTI is open or was lost, and asks before leaving discards its commands. */
export function MultiBanner({ sender }: { sender: CommandSender }): ReactNode {
  const { t } = useTranslation(['redis', 'editor', 'shared']);
  const { editor } = useWorkspace().session;
  const { status, isLost } = useStore(editor.transaction);
  const confirm = useConfirm();
  const { showError } = useToast();
  const isOpen = status !== 'idle';

  async function discardCommands(): Promise<void> {
    await sender.sendCommand(['DISCARD']).catch(showError);
  }

  async function confirmLeave(): Promise<boolean> {
    const isConfirmed = await confirm({
      icon: ListOrdered,
      title: t('command.leaveTitle'),
      message: t('command.leaveMessage'),
      confirmLabel: t('shared:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardCommands();
    return isConfirmed;
  }
  useLeaveGuard(isOpen ? confirmLeave : null);

  if (isLost) {
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('command.lostTitle')}
        message={t('command.lostMessage')}
        action={{ label: t('editor:transaction.dismiss'), onPress: () => editor.acknowledgeLostTransaction() }}
        style={styles.banner}
      />
    );
  }
  return (
    isOpen && (
      <Banner
        tone="warning"
        icon={ListOrdered}
        title={t('command.queueTitle')}
        message={t('command.queueMessage')}
        action={{ label: t('shared:discard'), onPress: discardCommands }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
});
