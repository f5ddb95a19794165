import Webhook from 'lucide-react-native/icons/webhook';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalog, Index, Table } from '../../engines/sql/catalog/Catalog';
import { listIncomingForeignKeys, listOutgoingForeignKeys } from '../../engines/sql/catalog/catalogLookup';
import type { Trigger } from '../../engines/sql/definition/DefinitionDialect';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { type ListSection, SectionedList } from '../../ui/SectionedList';
import { usePullToRefresh } from '../data-grid/usePullToRefresh';
import { ColumnRow } from './ColumnRow';
import { useTriggers } from './definitionQuery';
import { DefinitionSheet } from './DefinitionSheet';
import { ForeignKeyRow } from './ForeignKeyRow';
import { IndexRow } from './IndexRow';
import { RetryRow } from './RetryRow';
import { StructureRow } from './StructureRow';

function listIndexDetails({ keys, predicate }: Index): (string | false)[] {
  return [
    keys.map((key) => (key.isDescending ? `${key.text} DESC` : key.text)).join(', '),
    predicate !== null && `WHERE ${predicate}`,
  ];
}

export function TableStructure({ catalog, table }: { catalog: Catalog; table: Table }): ReactNode {
  const { t } = useTranslation('structure');
  const { formatCount } = useFormatters();
  const pullToRefresh = usePullToRefresh();
  const triggersQuery = useTriggers(table);
  const [openTrigger, setOpenTrigger] = useState<Trigger | null>(null);
  const outgoingKeys = listOutgoingForeignKeys(catalog, table);
  const foreignKeyColumnNames = new Set(outgoingKeys.flatMap((key) => key.columnNames));

  const columnRows = table.columns.map((column) => (
    <ColumnRow
      key={column.name}
      column={column}
      isPrimaryKey={table.primaryKey.includes(column.name)}
      isForeignKey={foreignKeyColumnNames.has(column.name)}
    />
  ));
  const indexRows = table.indexes.map((index) => (
    <IndexRow key={index.name} index={index} details={listIndexDetails(index)} />
  ));
  const outgoingRows = outgoingKeys.map((key, index) => (
    <ForeignKeyRow key={index} foreignKey={key} direction="outgoing" />
  ));
  const incomingRows = listIncomingForeignKeys(catalog, table).map((key, index) => (
    <ForeignKeyRow key={index} foreignKey={key} direction="incoming" />
  ));
  const triggerRows = (triggersQuery.data ?? []).map((trigger) => (
    <StructureRow
      key={trigger.name}
      icon={Webhook}
      title={trigger.name}
      details={[trigger.event]}
      trailing={!trigger.isEnabled && <Badge label={t('disabled')} />}
      accessibilityDetail={trigger.isEnabled ? undefined : t('disabled')}
      hasChevron
      onPress={() => setOpenTrigger(trigger)}
    />
  ));
  const triggerErrorRow = triggersQuery.isLoadingError && (
    <RetryRow error={triggersQuery.error} onRetry={triggersQuery.refetch} />
  );

  const createSection = (label: string, rows: ReactElement[]): ListSection => ({
    label,
    detail: formatCount(rows.length),
    rows,
  });
  const sections = [
    createSection(t('columns'), columnRows),
    createSection(t('indexes'), indexRows),
    createSection(t('foreignKeys'), outgoingRows),
    createSection(t('referencedBy'), incomingRows),
    triggerErrorRow ? { label: t('triggers'), rows: [triggerErrorRow] } : createSection(t('triggers'), triggerRows),
  ];

  return (
    <>
      <SectionedList sections={sections} {...pullToRefresh} />
      {openTrigger && (
        <DefinitionSheet title={openTrigger.name} sql={openTrigger.sql} onClose={() => setOpenTrigger(null)} />
      )}
    </>
  );
}
