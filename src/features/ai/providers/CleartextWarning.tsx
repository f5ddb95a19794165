import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseUrl } from '../../../services/ai/findUrlProblem';
import { Banner } from '../../../ui/Banner';

export function CleartextWarning({ endpoint }: { endpoint: string }): ReactNode {
  const { t } = useTranslation('ai');
  if (parseUrl(endpoint)?.protocol !== 'http:') return null;
  return <Banner tone="warning" icon={LockOpen} title={t('cleartext.title')} message={t('cleartext.message')} />;
}
