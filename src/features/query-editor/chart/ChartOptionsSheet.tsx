import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { PickerRow } from '../../../ui/PickerRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { CHART_TYPES, type ChartSpec, type ChartTable, listNumericColumnIndexes } from './chartData';

interface ChartOptionsSheetProps {
  table: ChartTable;
  spec: ChartSpec;
  onChange(spec: ChartSpec): void;
  onClose(): void;
}

export function ChartOptionsSheet({ table, spec, onChange, onClose }: ChartOptionsSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const numericIndexes = useMemo(() => listNumericColumnIndexes(table), [table]);
  const columnOptions = table.columns.map((column, index) => ({ value: index, label: column.name }));
  return (
    <Sheet title={t('chart.options')} closeButton="done" onClose={onClose}>
      <SegmentedControl
        label={t('chart.type')}
        options={CHART_TYPES.map((type) => ({ value: type, label: t(`chart.types.${type}`) }))}
        value={spec.type}
        onChange={(type) => onChange({ ...spec, type })}
      />
      <Card>
        <PickerRow
          label={t('chart.valueColumn')}
          options={columnOptions.filter((option) => numericIndexes.includes(option.value))}
          value={spec.valueColumnIndex}
          onSelect={(valueColumnIndex) => onChange({ ...spec, valueColumnIndex })}
        />
        <PickerRow
          label={t('chart.labelColumn')}
          options={columnOptions}
          value={spec.labelColumnIndex}
          onSelect={(labelColumnIndex) => onChange({ ...spec, labelColumnIndex })}
        />
      </Card>
    </Sheet>
  );
}
