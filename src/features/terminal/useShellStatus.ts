import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { CONNECTION_STATUS_TONES } from '../../ui/StatusLine';
import type { Tone } from '../../ui/theme/colors';

export function useShellStatus(shell: ShellSession): { label: string; tone: Tone } {
  const { t } = useTranslation(['terminal', 'shared']);
  const { status } = useStore(shell.state);
  if (status === 'exited') return { label: t('exited'), tone: 'neutral' };
  return { label: t(`shared:status.${status}`), tone: CONNECTION_STATUS_TONES[status] };
}
