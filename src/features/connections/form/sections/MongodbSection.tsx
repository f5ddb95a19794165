import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../ui/Card';
import { Section } from '../../../../ui/Section';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { ProfileInputRow } from '../ProfileInputRow';
import { useProfileField } from '../useProfileField';

export function MongodbSection(): ReactNode {
  const { t } = useTranslation('connections');
  const isSrv = useProfileField('isSrv');

  return (
    <Section label={t('editor.sections.deployment')}>
      <Card>
        <ProfileInputRow name="authDatabase" placeholder={t('editor.optional')} nextName="replicaSet" />
        <ProfileInputRow name="replicaSet" placeholder={t('editor.optional')} />
        <SwitchRow label={t('fields.isSrv')} value={isSrv.value} onValueChange={isSrv.setValue} />
        {!isSrv.value && <ProfileInputRow name="additionalHosts" placeholder="host:27017, host:27017" />}
      </Card>
    </Section>
  );
}
