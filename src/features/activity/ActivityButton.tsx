import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findActivitySource } from '../../engines/activity/findActivitySource';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { useWorkspace } from '../workspace/WorkspaceContext';

export function ActivityButton(): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useWorkspaceNavigation();
  if (!findActivitySource(useWorkspace().profile.engine)) return null;
  return <IconButton icon={Activity} label={t('title')} onPress={() => navigation.navigate('Activity')} />;
}
