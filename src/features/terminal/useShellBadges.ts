import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Tone } from '../../ui/theme/colors';
import { useSessions } from '../SessionsContext';

/** Returns the badges that count a profile's open shells and its dropped ones. */
export function useShellBadges(profileId: string): { label: string; tone: Tone }[] {
  const { t } = useTranslation('terminal');
  const { shells } = useStore(useSessions().shells.state);
  const statuses = shells.filter((shell) => shell.profileId === profileId).map(({ state }) => state.getState().status);
  const openCount = statuses.filter((status) => status !== 'offline' && status !== 'exited').length;
  const offlineCount = statuses.filter((status) => status === 'offline').length;
  return [
    ...(openCount > 0 ? [{ label: t('openCount', { count: openCount }), tone: 'success' as const }] : []),
    ...(offlineCount > 0 ? [{ label: t('offlineCount', { count: offlineCount }), tone: 'warning' as const }] : []),
  ];
}
