import { useQuery } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicKeyDetails } from '../../../../modules/database-driver/src';
import { useServices } from '../../../services/ServicesContext';
import { ListRow } from '../../../ui/ListRow';
import { MenuSheet } from '../../../ui/MenuSheet';
import { RowError } from '../../../ui/RowError';
import { useSessions } from '../../SessionsContext';
import { pickTextFile } from '../pickTextFile';
import { useTask } from '../useTask';
import { inspectSshKey, MAX_KEY_BYTE_COUNT } from './inspectSshKey';
import { PublicKeySheet } from './PublicKeySheet';

const GENERATED_KEY_COMMENT = 'database-ssh-workbench';

interface PrivateKeyRowProps {
  /** Empty while there is no key. */
  privateKey: string;
  passphrase: string;
  error?: string;
  onChange(privateKey: string): void;
}

/** Picks, pastes or generates an SSH key. The private part is never displayed. */
export function PrivateKeyRow({ privateKey, passphrase, error, onChange }: PrivateKeyRowProps): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const services = useServices();
  const { driver } = useSessions();
  const { runTask, errorText } = useTask();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [shownKey, setShownKey] = useState<PublicKeyDetails | null>(null);
  const hasKey = privateKey !== '';
  const { data: details } = useQuery({
    queryKey: ['sshKey', privateKey],
    queryFn: () => inspectSshKey(driver, privateKey),
    enabled: hasKey,
    gcTime: 0,
  });
  const keyDescription = details === null ? t('keys.encrypted') : details?.algorithm;

  async function acceptKey(text: string): Promise<void> {
    await inspectSshKey(driver, text);
    onChange(text);
  }

  async function pickKey(): Promise<void> {
    const file = await pickTextFile(services, MAX_KEY_BYTE_COUNT);
    if (file) await acceptKey(file.text);
  }

  async function pasteKey(): Promise<void> {
    await acceptKey(await services.clipboard.getText());
  }

  async function generateKey(): Promise<void> {
    const { privateKey: generatedKey, ...publicPart } = await driver.generateKeyPair(GENERATED_KEY_COMMENT);
    onChange(generatedKey);
    setShownKey(publicPart);
  }

  async function showPublicKey(): Promise<void> {
    setShownKey(await driver.inspectPrivateKey(privateKey, passphrase || undefined));
  }

  return (
    <>
      <ListRow
        title={t('fields.privateKey')}
        value={hasKey ? keyDescription : t('shared:none')}
        hasChevron
        onPress={() => setIsMenuOpen(true)}
      />
      <RowError message={errorText ?? error} />
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('fields.privateKey')}
        onClose={() => setIsMenuOpen(false)}
        items={[
          hasKey && { label: t('keys.showPublicKey'), icon: Share, onPress: () => runTask(showPublicKey) },
          { label: t('files.choose'), icon: FolderOpen, onPress: () => runTask(pickKey) },
          { label: t('keys.paste'), icon: ClipboardPaste, onPress: () => runTask(pasteKey) },
          { label: t('keys.generate'), icon: KeyRound, onPress: () => runTask(generateKey) },
        ]}
      />
      {shownKey && <PublicKeySheet details={shownKey} onClose={() => setShownKey(null)} />}
    </>
  );
}
