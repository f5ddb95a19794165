import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SSH_AUTH_METHODS, usesPassword, usesPrivateKey } from '../../../../storage/Profile';
import { Card } from '../../../../ui/Card';
import { PickerRow } from '../../../../ui/PickerRow';
import { Section } from '../../../../ui/Section';
import { PrivateKeyRow } from '../../keys/PrivateKeyRow';
import { PasswordRow } from '../PasswordRow';
import { ProfileInputRow } from '../ProfileInputRow';
import { useProfileField } from '../useProfileField';

export function SshAuthenticationSection(): ReactNode {
  const { t } = useTranslation('connections');
  const authMethod = useProfileField('authMethod');
  const privateKey = useProfileField('privateKey');
  const passphrase = useProfileField('passphrase');
  const usesKey = usesPrivateKey(authMethod.value);

  return (
    <Section
      label={t('editor.sections.authentication')}
      footer={authMethod.value === 'keyboardInteractive' ? t('editor.keyboardInteractiveNote') : undefined}
    >
      <Card>
        <PickerRow
          label={t('fields.authMethod')}
          options={SSH_AUTH_METHODS.map((value) => ({ value, label: t(`authMethods.${value}`) }))}
          value={authMethod.value}
          onSelect={authMethod.setValue}
        />
        {usesKey && (
          <PrivateKeyRow
            privateKey={privateKey.value}
            passphrase={passphrase.value}
            error={privateKey.errorText}
            onChange={privateKey.setValue}
          />
        )}
        {usesKey && <ProfileInputRow name="passphrase" placeholder={t('editor.askWhenNeeded')} />}
        {usesPassword(authMethod.value) && <PasswordRow />}
      </Card>
    </Section>
  );
}
