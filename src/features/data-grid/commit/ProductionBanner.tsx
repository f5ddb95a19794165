import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatabaseProfile } from '../../../storage/Profile';
import { Banner } from '../../../ui/Banner';

export function ProductionBanner({ profile }: { profile: DatabaseProfile }): ReactNode {
  const { t } = useTranslation('dataGrid');
  if (profile.environment !== 'production') return null;
  return <Banner tone="danger" icon={TriangleAlert} title={t('commit.production', { name: profile.name })} />;
}
