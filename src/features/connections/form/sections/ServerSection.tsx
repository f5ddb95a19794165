import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../ui/Card';
import { Section } from '../../../../ui/Section';
import { DEFAULT_PORTS, type NetworkProfileType } from '../../profiles/defaultPorts';
import { isUsernameRequired } from '../profileFormSchema';
import { PasswordRow } from '../PasswordRow';
import { ProfileInputRow } from '../ProfileInputRow';
import { useProfileField } from '../useProfileField';

export function ServerSection({ type }: { type: NetworkProfileType }): ReactNode {
  const { t } = useTranslation('connections');
  const hasTunnel = useProfileField('tunnelProfileId').value !== null;
  const hasPort = !useProfileField('isSrv').value || type !== 'mongodb';
  const isSsh = type === 'ssh';

  return (
    <Section label={t('editor.sections.server')} footer={hasTunnel ? t('editor.tunnelHostNote') : undefined}>
      <Card>
        <ProfileInputRow
          name="host"
          keyboardType="url"
          placeholder={isSsh ? 'server.example.com' : 'db.example.com'}
          nextName={hasPort ? 'port' : 'database'}
        />
        {hasPort && (
          <ProfileInputRow
            name="port"
            keyboardType="number-pad"
            placeholder={String(DEFAULT_PORTS[type])}
            nextName={isSsh ? 'username' : 'database'}
          />
        )}
        {!isSsh && (
          <ProfileInputRow
            name="database"
            placeholder={type === 'redis' ? '0' : t('editor.optional')}
            nextName="username"
          />
        )}
        <ProfileInputRow
          name="username"
          placeholder={isUsernameRequired(type) ? t('editor.required') : t('editor.optional')}
          nextName={isSsh ? undefined : 'password'}
        />
        {!isSsh && <PasswordRow />}
      </Card>
    </Section>
  );
}
