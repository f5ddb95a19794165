import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { EnvironmentBadge } from '../../ui/EnvironmentBadge';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { StatusLine } from '../../ui/StatusLine';
import { useShellProfile } from './useShellProfile';
import { useShellStatus } from './useShellStatus';

interface TerminalHeaderProps {
  shell: ShellSession;
  onShowSwitcher(): void;
  onPaste(): void;
  onShowMenu(): void;
}

export function TerminalHeader({ shell, onShowSwitcher, onPaste, onShowMenu }: TerminalHeaderProps): ReactNode {
  const { t } = useTranslation(['terminal', 'shared']);
  const navigation = useNavigation();
  const { name, environment, isReadOnly } = useShellProfile(shell);
  const { status, hasConnected } = useStore(shell.state);
  const { label, tone } = useShellStatus(shell);

  return (
    <Header
      title={name}
      subtitle={
        <View style={styles.subtitle}>
          <StatusLine tone={tone} status={label} />
          <EnvironmentBadge environment={environment} isCompact />
        </View>
      }
      actions={
        hasConnected && (
          <>
            {!isReadOnly && (
              <IconButton
                icon={ClipboardPaste}
                label={t('paste.action')}
                isDisabled={status !== 'connected'}
                onPress={onPaste}
              />
            )}
            <IconButton icon={Ellipsis} label={t('shared:more')} onPress={onShowMenu} />
          </>
        )
      }
      onTitlePress={onShowSwitcher}
      onBack={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 5 },
});
