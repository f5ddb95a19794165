import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/useErrorText';
import { StructureRow } from './StructureRow';

/** Replaces the rows of a section that could not be loaded. */
export function RetryRow({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <StructureRow
      icon={CircleAlert}
      iconColor="danger"
      title={t('retry')}
      titleColor="accent"
      details={[getErrorText(error)]}
      onPress={onRetry}
    />
  );
}
