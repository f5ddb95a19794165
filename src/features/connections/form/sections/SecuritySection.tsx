import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isProfileReadOnly } from '../../../../sessions/isProfileReadOnly';
import { ENVIRONMENTS, type ProfileType, TLS_MODES } from '../../../../storage/Profile';
import { Card } from '../../../../ui/Card';
import { PickerRow } from '../../../../ui/PickerRow';
import { Section } from '../../../../ui/Section';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { useStores } from '../../../StoresContext';
import { useProfileField } from '../useProfileField';
import { TunnelRow } from './TunnelRow';

export function SecuritySection({ profileId, type }: { profileId: string; type: ProfileType }): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const profiles = useStore(useStores().profiles);
  const tlsMode = useProfileField('tlsMode');
  const environment = useProfileField('environment');
  const isReadOnly = useProfileField('isReadOnly');
  const tunnelProfileId = useProfileField('tunnelProfileId').value;
  const tunnel = profiles.find(({ id }) => id === tunnelProfileId);
  const inheritsReadOnly = type !== 'sqlite' && tunnel !== undefined && isProfileReadOnly(tunnel, profiles);

  return (
    <Section
      label={t('editor.sections.security')}
      footer={type === 'ssh' ? t('editor.sshReadOnlyNote') : t('editor.readOnlyNote')}
    >
      <Card>
        {type !== 'ssh' && type !== 'sqlite' && (
          <PickerRow
            label={t('fields.tlsMode')}
            options={TLS_MODES.map((value) => ({
              value,
              label: t(`tlsModes.${value}.label`),
              subtitle: t(`tlsModes.${value}.description`),
            }))}
            value={tlsMode.value}
            onSelect={tlsMode.setValue}
          />
        )}
        {type !== 'sqlite' && (
          <TunnelRow profileId={profileId} label={type === 'ssh' ? t('fields.jumpHost') : t('fields.tunnel')} />
        )}
        <SwitchRow
          label={t('shared:readOnly')}
          subtitle={inheritsReadOnly ? t('editor.inheritedReadOnly') : undefined}
          value={inheritsReadOnly || isReadOnly.value}
          isDisabled={inheritsReadOnly}
          onValueChange={isReadOnly.setValue}
        />
        <PickerRow
          label={t('fields.environment')}
          options={[null, ...ENVIRONMENTS].map((value) => ({
            value,
            label: value ? t(`shared:environment.${value}`) : t('shared:none'),
          }))}
          value={environment.value}
          onSelect={environment.setValue}
        />
      </Card>
    </Section>
  );
}
