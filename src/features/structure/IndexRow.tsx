import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Index } from '../../engines/sql/catalog/Catalog';
import { Badge } from '../../ui/Badge';
import { StructureRow } from './StructureRow';

export function IndexRow({ index }: { index: Index }): ReactNode {
  const { t } = useTranslation('structure');
  return (
    <StructureRow
      icon={Zap}
      title={index.name}
      details={[
        index.keys.map((key) => (key.isDescending ? `${key.text} DESC` : key.text)).join(', '),
        index.predicate !== null && `WHERE ${index.predicate}`,
      ]}
      trailing={index.isUnique && <Badge label={t('unique')} tone="accent" />}
    />
  );
}
