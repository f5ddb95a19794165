import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { BarChart } from './BarChart';
import { type ChartTable, readChartPoints, suggestChartSpec } from './chartData';
import { ChartOptionsSheet } from './ChartOptionsSheet';
import { LineChart } from './LineChart';
import { PieChart } from './PieChart';

const CHARTS = { bar: BarChart, line: LineChart, pie: PieChart };

export function ChartView(table: ChartTable): ReactNode {
  const { columns, rows } = table;
  const { t } = useTranslation('editor');
  const { formatCompactCount, formatDecimal } = useFormatters();
  const [spec, setSpec] = useState(() => suggestChartSpec(table));
  const [width, setWidth] = useState(0);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const points = useMemo(() => (spec ? readChartPoints(rows, spec) : []), [rows, spec]);
  if (!spec) return <EmptyState icon={ChartColumn} title={t('chart.emptyTitle')} message={t('chart.emptyMessage')} />;

  function formatValue(value: number): string {
    const magnitude = Math.abs(value);
    if (magnitude >= 1e7) return formatCompactCount(value);
    if (magnitude >= 1e3) return formatDecimal(value, 0);
    return formatDecimal(value, magnitude < 1 ? 6 : 2);
  }

  const Chart = CHARTS[spec.type];
  const names = { value: columns[spec.valueColumnIndex]?.name, label: columns[spec.labelColumnIndex]?.name };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card isPadded style={styles.card}>
        <View style={styles.heading} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {t('chart.title', names)}
          </Text>
          <Chip
            label={t(`chart.types.${spec.type}`)}
            accessibilityLabel={t('chart.options')}
            trailingIcon={ChevronDown}
            onPress={() => setIsOptionsSheetOpen(true)}
          />
        </View>
        {points.length > 0 && <Chart points={points} width={width} formatValue={formatValue} />}
        {points.length < rows.length && (
          <Text variant="caption" color="textMuted">
            {t('chart.skippedRows', { count: rows.length - points.length })}
          </Text>
        )}
      </Card>
      {isOptionsSheetOpen && (
        <ChartOptionsSheet table={table} spec={spec} onChange={setSpec} onClose={() => setIsOptionsSheetOpen(false)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  card: { gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
