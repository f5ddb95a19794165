import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FILTER, parseValueList, type Filter, type FilterCondition } from '../../../engines/sql/page/Filter';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { HeaderButton } from '../../../ui/HeaderButton';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import type { GridColumn } from '../grid/GridColumn';
import { ConditionCard } from './ConditionCard';

const COMBINATORS = ['AND', 'OR'] as const;

export interface FilterSheetProps {
  columns: readonly GridColumn[];
  /** The engine's word for a column. */
  columnLabel?: string;
  filter: Filter;
  /** Returns the text of a problem that keeps the filter from being applied. */
  validateCondition?: (condition: FilterCondition) => string | undefined;
  renderPreview?: (filter: Filter) => ReactNode;
  onApply: (filter: Filter) => void;
  onClose: () => void;
}

export function FilterSheet({
  columns,
  columnLabel,
  filter,
  validateCondition,
  renderPreview,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const newCondition: FilterCondition = { columnName: columns[0]?.name ?? '', operator: '=', value: '' };
  const [conditions, setConditions] = useState(filter.conditions.length > 0 ? filter.conditions : [newCondition]);
  const [combinator, setCombinator] = useState(filter.combinator);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasSeveralConditions = conditions.length > 1;
  const errors = conditions.map((condition) =>
    condition.operator === 'IN' && parseValueList(condition.value).length === 0
      ? t('shared:valueRequired')
      : validateCondition?.(condition),
  );

  function applyFilter(nextFilter: Filter): void {
    onApply(nextFilter);
    onClose();
  }

  function submitFilter(): void {
    setHasSubmitted(true);
    if (!errors.some(Boolean)) applyFilter({ conditions, combinator });
  }

  function replaceCondition(conditionIndex: number, replacements: FilterCondition[]): void {
    setConditions(conditions.flatMap((condition, index) => (index === conditionIndex ? replacements : condition)));
  }

  return (
    <Sheet
      title={t('filter.title')}
      closeButton="cancel"
      actions={<HeaderButton label={t('shared:clear')} onPress={() => applyFilter(EMPTY_FILTER)} />}
      footer={<Button label={t('shared:apply')} onPress={submitFilter} />}
      hasUnsavedChanges={conditions.some(
        (condition) => condition.value !== '' && !filter.conditions.includes(condition),
      )}
      onClose={onClose}
    >
      {hasSeveralConditions && (
        <SegmentedControl
          label={t('filter.combinator.label')}
          options={COMBINATORS.map((value) => ({ value, label: t(`filter.combinator.${value}`) }))}
          value={combinator}
          onChange={setCombinator}
        />
      )}
      {conditions.map((condition, index) => (
        <Section
          key={index}
          label={hasSeveralConditions ? t('filter.condition', { position: index + 1 }) : undefined}
          action={{ label: t('shared:remove'), onPress: () => replaceCondition(index, []) }}
        >
          <ConditionCard
            columns={columns}
            columnLabel={columnLabel ?? t('filter.column')}
            condition={condition}
            error={hasSubmitted ? errors[index] : undefined}
            onChange={(changedCondition) => replaceCondition(index, [changedCondition])}
            onSubmit={submitFilter}
          />
        </Section>
      ))}
      <Card>
        <ListRow
          icon={CirclePlus}
          title={t('filter.addCondition')}
          titleColor="accent"
          onPress={() => setConditions([...conditions, newCondition])}
        />
      </Card>
      {renderPreview?.({ conditions, combinator })}
    </Sheet>
  );
}
