import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FILTER_OPERATORS, isNullOperator, type FilterCondition } from '../../../engines/sql/page/Filter';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { FormRow } from '../../../ui/FormRow';
import { PickerRow } from '../../../ui/PickerRow';
import { createStyles } from '../../../ui/theme/createStyles';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import type { GridColumn } from '../grid/GridColumn';

interface ConditionCardProps {
  columns: readonly GridColumn[];
  columnLabel: string;
  condition: FilterCondition;
  error: string | undefined;
  onChange: (condition: FilterCondition) => void;
  onSubmit: () => void;
}

export function ConditionCard({
  columns,
  columnLabel,
  condition,
  error,
  onChange,
  onSubmit,
}: ConditionCardProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const styles = useStyles();
  const { columnName, operator, value } = condition;
  return (
    <Card>
      <PickerRow
        label={columnLabel}
        options={columns.map(({ name, typeName }) => ({ value: name, label: name, subtitle: typeName }))}
        value={columnName}
        isMono
        onSelect={(selectedName) => onChange({ columnName: selectedName, operator, value })}
      />
      <View aria-label={t('filter.operator')} style={styles.operators}>
        {FILTER_OPERATORS.map((option) => (
          <Chip
            key={option}
            label={option}
            shape="box"
            isMono
            isSelected={option === operator}
            onPress={() => onChange({ columnName, operator: option, value })}
          />
        ))}
      </View>
      {!isNullOperator(operator) && (
        <FormRow
          label={t('filter.value')}
          variant="code"
          value={value}
          placeholder={
            operator === 'IN' || operator === 'LIKE' ? t(`filter.placeholder.${operator}`) : t('row.emptyText')
          }
          error={error}
          returnKeyType="search"
          style={styles.value}
          onChangeText={(text) => onChange({ columnName, operator, value: text })}
          onSubmitEditing={onSubmit}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  operators: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  value: { textAlign: isLargeText ? 'left' : 'right' },
}));
