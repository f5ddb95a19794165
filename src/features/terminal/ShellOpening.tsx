import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShellSession } from '../../sessions/shells/ShellSession';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { useShellProfile } from './useShellProfile';

/** Covers the terminal, which loads behind it, with the progress or the failure of a shell's first connection. */
export function ShellOpening({ shell }: { shell: ShellSession }): ReactNode {
  const { t } = useTranslation(['terminal', 'shared']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, error } = useStore(shell.state);
  const { login } = useShellProfile(shell);

  if (status !== 'offline') {
    return (
      <View style={[styles.cover, styles.progress]}>
        <ActivityIndicator accessible accessibilityLabel={t('shared:status.connecting')} color={colors.accent} />
        <Text variant="callout" color="textMuted" align="center">
          {t('connectingTo', { login })}
        </Text>
        <Button variant="secondary" size="small" label={t('shared:cancel')} onPress={navigation.goBack} />
      </View>
    );
  }
  return (
    <View style={styles.cover}>
      <ErrorState title={t('openFailed')} error={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  progress: { alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24, paddingBottom: 72 },
}));
