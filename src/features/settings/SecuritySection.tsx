import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { SwitchRow } from '../../ui/SwitchRow';
import { useToast } from '../../ui/useToast';
import { useStores } from '../StoresContext';
import { useAppLockController } from './app-lock/AppLockGate';
import { useSettings } from './useSettings';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatCount } = useFormatters();
  const { showError } = useToast();
  const navigation = useNavigation();
  const stores = useStores();
  const appLockController = useAppLockController();
  const [settings, updateSettings] = useSettings();
  const trustedCount = useStore(stores.knownHosts).length + useStore(stores.pinnedCertificates).length;

  async function changeAppLock(isAppLockEnabled: boolean): Promise<void> {
    const outcome = await appLockController.authenticateUser(t('appLock.changePrompt'));
    if (outcome === 'unavailable' && isAppLockEnabled) showError(t('appLock.unavailable'));
    else if (outcome !== 'rejected') updateSettings({ isAppLockEnabled });
  }

  return (
    <Section label={t('security')}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        <SwitchRow
          icon={ScanFace}
          label={t('appLock.title')}
          value={settings.isAppLockEnabled}
          onValueChange={changeAppLock}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('knownHosts')}
          value={formatCount(trustedCount)}
          hasChevron
          onPress={() => navigation.navigate('KnownHosts')}
        />
      </Card>
    </Section>
  );
}
