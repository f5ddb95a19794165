import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionIndex } from '../../../engines/mongodb/catalog/listIndexes';
import { formatReadableJson } from '../../../engines/mongodb/json/formatReadableJson';
import { IndexRow } from '../../structure/IndexRow';

export function CollectionIndexRow({ index }: { index: CollectionIndex }): ReactNode {
  const { t } = useTranslation('mongodb');
  const { expireAfterSeconds, partialFilter } = index;
  return (
    <IndexRow
      index={index}
      details={[
        index.keys.join(', '),
        index.isSparse && t('structure.sparse'),
        index.isHidden && t('structure.hidden'),
        expireAfterSeconds !== undefined && t('structure.expiresAfter', { count: expireAfterSeconds }),
        partialFilter !== undefined && formatReadableJson(partialFilter),
      ]}
    />
  );
}
