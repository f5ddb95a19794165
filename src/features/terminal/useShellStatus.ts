import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ShellSession, ShellState } from '../../sessions/shells/ShellSession';
import type { Tone } from '../../ui/theme/colors';

const STATUS_TONES: Record<ShellState['status'], Tone> = {
  connecting: 'warning',
  connected: 'success',
  reconnecting: 'warning',
  offline: 'danger',
  exited: 'neutral',
};

export function useShellStatus(shell: ShellSession): { label: string; tone: Tone } {
  const { t } = useTranslation(['terminal', 'shared']);
  const { status } = useStore(shell.state);
  return { label: status === 'exited' ? t('exited') : t(`shared:status.${status}`), tone: STATUS_TONES[status] };
}
