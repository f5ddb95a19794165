import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../ui/Card';
import { Section } from '../../../../ui/Section';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { ProfileInputRow } from '../ProfileInputRow';
import { useProfileField } from '../useProfileField';

export function ShellSection(): ReactNode {
  const { t } = useTranslation('connections');
  const isTmuxEnabled = useProfileField('isTmuxEnabled');

  return (
    <Section label={t('editor.sections.shell')} footer={t('editor.tmuxNote')}>
      <Card>
        <SwitchRow
          label={t('fields.isTmuxEnabled')}
          value={isTmuxEnabled.value}
          onValueChange={isTmuxEnabled.setValue}
        />
        {isTmuxEnabled.value && <ProfileInputRow name="tmuxSessionName" />}
      </Card>
    </Section>
  );
}
