import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { EngineTile } from '../../../ui/EngineTile';
import { Message } from '../../../ui/Message';
import { createStyles } from '../../../ui/theme/createStyles';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';

const ILLUSTRATED_TYPES = ['postgresql', 'mysql', 'mariadb', 'mongodb', 'redis', 'ssh'] as const;

export function FirstConnectionPrompt({ onAdd, onImport }: { onAdd(): void; onImport(): void }): ReactNode {
  const { t } = useTranslation('connections');
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.prompt, isShortWindow && styles.shortPrompt]}>
      <Message
        title={t('firstConnection.title')}
        message={t('firstConnection.message')}
        illustration={
          !isShortWindow && (
            <View style={styles.tiles}>
              {ILLUSTRATED_TYPES.map((type) => (
                <EngineTile key={type} engine={type} />
              ))}
            </View>
          )
        }
      />
      <View style={styles.actions}>
        <Button label={t('addConnection')} icon={Plus} onPress={onAdd} />
        <Button label={t('transfer.import')} variant="plain" onPress={onImport} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ fontScale, isLargeText }) => ({
  prompt: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: 20,
    width: '100%',
    maxWidth: 340 * fontScale,
    paddingTop: isLargeText ? 24 : 64,
  },
  shortPrompt: { paddingTop: 20 },
  tiles: { flexDirection: 'row', gap: 8 },
  actions: { gap: 10, width: '100%', maxWidth: 280 * fontScale },
}));
