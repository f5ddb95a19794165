import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionIndex } from '../../../engines/mongodb/catalog/listIndexes';
import { formatReadableJson } from '../../../engines/mongodb/json/formatReadableJson';
import { Badge } from '../../../ui/Badge';
import { StructureRow } from '../../structure/StructureRow';

export function CollectionIndexRow({ index }: { index: CollectionIndex }): ReactNode {
  const { t } = useTranslation(['mongodb', 'structure']);
  const { expireAfterSeconds, partialFilter } = index;
  return (
    <StructureRow
      icon={Zap}
      title={index.name}
      details={[
        index.keys.join(', '),
        index.isSparse && t('structure.sparse'),
        index.isHidden && t('structure.hidden'),
        expireAfterSeconds !== undefined && t('structure.expiresAfter', { count: expireAfterSeconds }),
        partialFilter !== undefined && formatReadableJson(partialFilter),
      ]}
      accessibilityDetail={index.isUnique ? t('structure:unique') : undefined}
      trailing={index.isUnique && <Badge label={t('structure:unique')} tone="accent" />}
    />
  );
}
