import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CredentialsAnswer, CredentialsRequest } from '../../../sessions/Prompts';
import type { ProfileSecrets } from '../../../storage/createProfileSecretStore';
import { usesPassword, usesPrivateKey } from '../../../storage/Profile';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { Sheet } from '../../../ui/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';
import { SecretRow } from '../form/SecretRow';
import { ClientKeyRow } from '../keys/ClientKeyRow';
import { PrivateKeyRow } from '../keys/PrivateKeyRow';
import type { PromptProps } from './createPromptQueue';
import { LoginTargetRow } from './LoginTargetRow';

export function CredentialsSheet({ request, onAnswer }: PromptProps<CredentialsRequest, CredentialsAnswer>): ReactNode {
  const { t } = useTranslation('connections');
  const { profile, error } = request;
  const [secrets, setSecrets] = useState(request.secrets);
  const [shouldSave, setShouldSave] = useState(true);
  const { privateKey = '', passphrase = '' } = secrets;

  const needsSshKey = profile.kind === 'ssh' && usesPrivateKey(profile.authMethod);
  const needsPassword = profile.kind !== 'ssh' || usesPassword(profile.authMethod);
  const needsClientKey =
    profile.kind === 'database' && profile.tlsMode !== 'disable' && profile.clientCertificate !== null;
  const isComplete = privateKey !== '' || !(needsSshKey || needsClientKey);

  function setSecret(name: keyof ProfileSecrets, text: string): void {
    setSecrets((current) => ({ ...current, [name]: text || undefined }));
  }

  function submitSecrets(): void {
    if (isComplete) onAnswer({ secrets, shouldSave });
  }

  function renderSecretRow(name: 'passphrase' | 'password'): ReactNode {
    return (
      <SecretRow
        label={t(`fields.${name}`)}
        value={secrets[name] ?? ''}
        autoFocus={isComplete && (name === 'password' || !needsPassword)}
        returnKeyType="go"
        onChangeText={(text) => setSecret(name, text)}
        onSubmitEditing={submitSecrets}
      />
    );
  }

  return (
    <Sheet
      title={t('credentials.title')}
      closeButton="cancel"
      hasUnsavedChanges={secrets.privateKey !== request.secrets.privateKey}
      onClose={() => onAnswer(null)}
      footer={<Button label={t('credentials.connect')} isDisabled={!isComplete} onPress={submitSecrets} />}
    >
      {error !== null && <ErrorBanner error={error} />}
      <Card>
        <LoginTargetRow profile={profile} />
        {needsSshKey && (
          <PrivateKeyRow
            privateKey={privateKey}
            passphrase={passphrase}
            onChange={(key) => setSecret('privateKey', key)}
          />
        )}
        {needsClientKey && <ClientKeyRow privateKey={privateKey} onChange={(key) => setSecret('privateKey', key)} />}
        {needsSshKey && renderSecretRow('passphrase')}
        {needsPassword && renderSecretRow('password')}
        <SwitchRow label={t('credentials.save')} value={shouldSave} onValueChange={setShouldSave} />
      </Card>
    </Sheet>
  );
}
