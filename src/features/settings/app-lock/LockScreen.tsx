import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { Button } from '../../../ui/Button';
import { dismissKeyboard } from '../../../ui/dismissKeyboard';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { useAndroidBack } from '../../../ui/useAndroidBack';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  useAndroidBack(() => BackHandler.exitApp());

  // A focused input behind the lock screen, such as a terminal's, must not receive keys.
  useEffect(() => {
    dismissKeyboard();
    const subscription = KeyboardEvents.addListener('keyboardWillShow', dismissKeyboard);
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <EmptyState icon={LockKeyhole} title={t('appLock.locked')} message={t('appLock.lockedMessage')}>
          <Button label={t('appLock.unlock')} icon={ScanFace} onPress={onUnlock} />
        </EmptyState>
      </Screen>
    </View>
  );
}
