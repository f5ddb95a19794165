import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EngineTile } from '../../ui/EngineTile';
import { EnvironmentBadge } from '../../ui/EnvironmentBadge';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { Sheet } from '../../ui/Sheet';
import { useSessions } from '../SessionsContext';
import { useCloseShell } from './useCloseShell';
import { useShellProfile } from './useShellProfile';
import { useShellStatus } from './useShellStatus';

interface ShellRowProps {
  shell: ShellSession;
  isSelected: boolean;
  onPress(): void;
}

function ShellRow({ shell, ...rowProps }: ShellRowProps): ReactNode {
  const { t } = useTranslation('terminal');
  const { name, login, environment } = useShellProfile(shell);
  const status = useShellStatus(shell);
  const closeShell = useCloseShell(shell);
  return (
    <ListRow
      {...rowProps}
      leading={<EngineTile engine="ssh" />}
      title={name}
      titleVariant="bodyStrong"
      titleAccessory={
        <>
          <EnvironmentBadge environment={environment} />
          {status.tone !== 'success' && <Badge {...status} />}
        </>
      }
      subtitle={login}
      accessibilityDetail={status.label}
      control={
        <IconButton icon={X} iconSize={20} color="textMuted" label={t('close.named', { name })} onPress={closeShell} />
      }
    />
  );
}

/** Lists the shells of every profile. A new shell opens on `profileId`. */
export function ShellSwitcher({ profileId, onClose }: { profileId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('terminal');
  const manager = useSessions().shells;
  const { shells, selectedShell } = useStore(manager.state);

  function showShell(shell: ShellSession): void {
    manager.selectShell(shell);
    onClose();
  }

  return (
    <Sheet
      title={t('shells')}
      closeButton="close"
      footer={
        <Button
          variant="soft"
          icon={Plus}
          label={t('newShell')}
          onPress={() => showShell(manager.openShell(profileId))}
        />
      }
      onClose={onClose}
    >
      <Card separatorInset={SEPARATOR_INSET.tile}>
        {shells.map((shell) => (
          <ShellRow
            key={`${shell.profileId}/${shell.number}`}
            shell={shell}
            isSelected={shell === selectedShell}
            onPress={() => showShell(shell)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
