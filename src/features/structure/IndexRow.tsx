import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { StructureRow } from './StructureRow';

interface IndexRowProps {
  index: { name: string; isUnique: boolean };
  details: (string | false)[];
}

export function IndexRow({ index: { name, isUnique }, details }: IndexRowProps): ReactNode {
  const { t } = useTranslation('structure');
  return (
    <StructureRow
      icon={Zap}
      title={name}
      details={details}
      accessibilityDetail={isUnique ? t('unique') : undefined}
      trailing={isUnique && <Badge label={t('unique')} tone="accent" />}
    />
  );
}
