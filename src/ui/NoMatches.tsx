import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('noMatches.title')} message={t('noMatches.message', { query })} />;
}
