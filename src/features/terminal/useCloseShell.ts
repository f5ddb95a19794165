import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { useConfirm } from '../../ui/useConfirm';
import { useSessions } from '../SessionsContext';
import { useShellProfile } from './useShellProfile';

/** Returns a function that closes `shell`. It asks first when that can stop a running program. */
export function useCloseShell(shell: ShellSession): () => Promise<void> {
  const { t } = useTranslation('terminal');
  const { shells } = useSessions();
  const { usesTmux, isReadOnly } = useShellProfile(shell);
  const confirm = useConfirm();

  return async () => {
    const canStopPrograms = shell.state.getState().status === 'connected' && !usesTmux && !isReadOnly;
    const texts = { title: t('close.title'), message: t('close.message'), confirmLabel: t('close.action') };
    if (!canStopPrograms || (await confirm({ ...texts, icon: Power, isDestructive: true }))) shells.closeShell(shell);
  };
}
