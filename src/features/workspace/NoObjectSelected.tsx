import PanelLeft from 'lucide-react-native/icons/panel-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';

/** Fills a tab beside the sidebar until an object is selected. */
export function NoObjectSelected(): ReactNode {
  const { t } = useTranslation('workspace');
  return <EmptyState icon={PanelLeft} title={t('noSelection.title')} message={t('noSelection.message')} />;
}
