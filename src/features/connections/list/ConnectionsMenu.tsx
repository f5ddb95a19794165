import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../ui/MenuSheet';

interface ConnectionsMenuProps {
  canExport: boolean;
  onImport(): void;
  onExport(): void;
  onClose(): void;
}

export function ConnectionsMenu({ canExport, onImport, onExport, onClose }: ConnectionsMenuProps): ReactNode {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();

  return (
    <MenuSheet
      title={t('title')}
      onClose={onClose}
      items={[
        { label: t('transfer.import'), icon: Download, onPress: onImport },
        {
          label: t('transfer.export'),
          subtitle: t('transfer.exportDetail'),
          icon: Share,
          isDisabled: !canExport,
          onPress: onExport,
        },
        { label: t('knownHosts.title'), icon: ShieldCheck, onPress: () => navigation.navigate('KnownHosts') },
      ]}
    />
  );
}
