import { useQuery } from '@tanstack/react-query';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog, Table } from '../../../engines/sql/catalog/Catalog';
import { isSameTable } from '../../../engines/sql/catalog/catalogLookup';
import type { Filter } from '../../../engines/sql/page/Filter';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SEPARATOR_INSET } from '../../../ui/Separator';
import { getCountQuery } from '../rowQueries';
import { useDatabaseScope } from '../useDatabaseScope';
import type { RowLink } from './foreignKeyLinks';

const MAX_SCANNED_ROW_COUNT = 100_000;

/** Opening a row must not scan a large table. */
function isCheapToCount(table: Table, { conditions }: Filter): boolean {
  const hasIndex = table.indexes.some(
    ({ keys, predicate }) => predicate === null && conditions.some(({ columnName }) => columnName === keys[0]?.text),
  );
  return hasIndex || (table.estimatedRowCount ?? Infinity) <= MAX_SCANNED_ROW_COUNT;
}

interface ReferencingRowsProps {
  catalog: Catalog;
  links: RowLink[];
  onOpen: (link: RowLink) => void;
}

export function ReferencingRows({ catalog, links, onOpen }: ReferencingRowsProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const requests = links.flatMap((link) => {
    const table = catalog.tables.find((candidate) => isSameTable(candidate, link.table));
    return table && isCheapToCount(table, link.filter) ? { table, filter: link.filter } : [];
  });
  const { data: rowCounts } = useQuery({
    ...getCountQuery(useDatabaseScope(), requests),
    enabled: requests.length > 0,
  });

  return (
    <Section label={t('row.referencedBy')}>
      <Card separatorInset={SEPARATOR_INSET.icon}>
        {links.map((link, index) => {
          const { table, filter } = link;
          const count = rowCounts?.[requests.findIndex((request) => request.filter === filter)];
          return (
            <ListRow
              key={index}
              icon={Table2}
              title={table.schemaName === catalog.schemaName ? table.name : `${table.schemaName}.${table.name}`}
              subtitle={filter.conditions.map(({ columnName }) => columnName).join(', ')}
              subtitleVariant="monoSmall"
              value={count === undefined ? undefined : t('row.rowCount', { count })}
              valueVariant="caption"
              hasChevron
              onPress={() => onOpen(link)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
