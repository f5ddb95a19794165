import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../errors/hasErrorCode';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/useToast';
import { useStores } from '../StoresContext';
import { useConfirmWithoutTls } from './useConfirmWithoutTls';

interface AllowWithoutTlsButtonProps {
  profileId: string;
  /** The button appears only when this says that the server has no TLS. */
  error: unknown;
  onProfileChanged(): void;
}

/** Offers to change a saved profile's TLS mode from `require` to `prefer`. */
export function AllowWithoutTlsButton({ profileId, error, onProfileChanged }: AllowWithoutTlsButtonProps): ReactNode {
  const { t } = useTranslation('connections');
  const { profiles } = useStores();
  const { showError } = useToast();
  const confirmWithoutTls = useConfirmWithoutTls();
  if (!hasErrorCode(error, 'tlsUnsupported')) return null;

  async function changeProfile(): Promise<void> {
    const profile = profiles.find(profileId);
    if (!profile || !('tlsMode' in profile) || !(await confirmWithoutTls())) return;
    profiles.save({ ...profile, tlsMode: 'prefer', updatedAt: new Date().toISOString() });
    onProfileChanged();
  }

  return <Button variant="soft" label={t('withoutTls.offer')} onPress={() => changeProfile().catch(showError)} />;
}
