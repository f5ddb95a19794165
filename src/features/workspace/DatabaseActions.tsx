import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { ActivityButton } from '../activity/ActivityButton';
import { OpenShellButton } from '../terminal/OpenShellButton';
import { ConnectionDetailsSheet } from './ConnectionDetailsSheet';

/** The header actions that concern the whole connection. */
export function DatabaseActions(): ReactNode {
  const { t } = useTranslation('workspace');
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  return (
    <>
      <OpenShellButton />
      <ActivityButton />
      <IconButton icon={Info} label={t('details.title')} onPress={() => setAreDetailsOpen(true)} />
      {areDetailsOpen && <ConnectionDetailsSheet onClose={() => setAreDetailsOpen(false)} />}
    </>
  );
}
