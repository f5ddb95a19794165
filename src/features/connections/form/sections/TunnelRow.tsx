import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PickerRow } from '../../../../ui/PickerRow';
import type { PickerOption } from '../../../../ui/PickerSheet';
import { useStores } from '../../../StoresContext';
import { canTunnelThrough } from '../../profiles/canTunnelThrough';
import { formatProfileLogin } from '../../profiles/profileLabels';
import { useProfileField } from '../useProfileField';

export function TunnelRow({ profileId, label }: { profileId: string; label: string }): ReactNode {
  const { t } = useTranslation(['connections', 'shared']);
  const profiles = useStore(useStores().profiles);
  const tunnelProfileId = useProfileField('tunnelProfileId');

  const hostOptions = profiles
    .filter((profile) => profile.kind === 'ssh')
    .filter((host) => host.id !== profileId)
    .map((host): PickerOption<string | null> => {
      const isDisabled = !canTunnelThrough(profileId, host, profiles);
      return {
        value: host.id,
        label: host.name,
        subtitle: isDisabled ? t('tunnelOptions.cycle') : formatProfileLogin(host),
        isDisabled,
      };
    });
  const directOption = {
    value: null,
    label: t('shared:none'),
    subtitle: hostOptions.length > 0 ? t('tunnelOptions.direct') : t('tunnelOptions.noProfiles'),
  };

  return (
    <PickerRow
      label={label}
      options={[directOption, ...hostOptions]}
      value={tunnelProfileId.value}
      onSelect={tunnelProfileId.setValue}
    />
  );
}
