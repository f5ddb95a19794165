import { useIsFocused } from '@react-navigation/native';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useLeaveGuard } from '../../workspace/useLeaveGuard';
import { useWorkspace } from '../../workspace/WorkspaceContext';

/** The warnings about the editor's transaction that must reach the user on any tab. */
export function useTransactionWarnings(): void {
  const { t } = useTranslation('editor');
  const { session, openTab } = useWorkspace();
  const { lifecycle } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const isFocused = useIsFocused();
  const { status, isLost } = useStore(session.editor.transaction);
  const isOpen = status !== 'idle';

  function confirmLeave(): Promise<boolean> {
    return confirm({
      icon: GitCommitHorizontal,
      title: t('transaction.leaveTitle'),
      message: t('transaction.leaveMessage'),
      confirmLabel: t('transaction.leave'),
      cancelLabel: t('transaction.stay'),
      isDestructive: true,
    });
  }
  useLeaveGuard(isOpen ? confirmLeave : null);

  const warnAfterBackground = useEffectEvent(async () => {
    const shouldReview = await confirm({
      icon: GitCommitHorizontal,
      tone: 'warning',
      title: t('transaction.backgroundTitle'),
      message: t('transaction.backgroundMessage'),
      confirmLabel: t('transaction.review'),
      cancelLabel: t('transaction.dismiss'),
    });
    if (shouldReview) openTab('Sql');
  });
  useEffect(() => {
    if (!isOpen) return;
    let wasInBackground = false;
    return lifecycle.subscribeToAppStatus((appStatus) => {
      if (appStatus === 'active' && wasInBackground) void warnAfterBackground();
      if (appStatus !== 'inactive') wasInBackground = appStatus === 'background';
    });
  }, [isOpen, lifecycle]);

  const reportLoss = useEffectEvent(() => {
    if (!isFocused) toast.showInfo(t('transaction.lostMessage'));
  });
  useEffect(() => {
    if (isLost) reportLoss();
  }, [isLost]);
}
