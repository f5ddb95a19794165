import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { SkeletonList } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { CellText, getCellLabel } from './CellText';
import type { DataGridProps } from './DataGrid';
import type { GridColumn } from './GridColumn';
import { getCellStatus, STATUS_TONES, type GridRow } from './GridRow';
import { KeyMark } from './KeyMark';

const MAX_FIELD_COUNT = 8;

interface RowCardProps {
  row: GridRow;
  fields: { column: GridColumn; columnIndex: number }[];
  onPress: () => void;
}

function RowCard({ row, fields, onPress }: RowCardProps): ReactNode {
  const { t } = useTranslation('dataGrid');

  const presentFields = fields.filter(
    ({ columnIndex }) => row.cells[columnIndex] !== undefined || row.status === 'inserted',
  );
  const shownFields = presentFields.slice(0, MAX_FIELD_COUNT);
  const status = row.status ?? (row.replacedCells && 'edited');
  const label = shownFields
    .map(({ column, columnIndex }) => `${column.name}: ${getCellLabel(row.cells[columnIndex])}`)
    .join(', ');
  return (
    <Card style={styles.card}>
      <Touchable
        label={label}
        aria-valuetext={status && t(`cellStatus.${status}`)}
        feedback="highlight"
        style={styles.body}
        onPress={onPress}
      >
        {status && <Badge label={t(`cellStatus.${status}`)} tone={STATUS_TONES[status]} style={styles.badge} />}
        {shownFields.map(({ column, columnIndex }) => (
          <View key={columnIndex} style={styles.field}>
            <View style={styles.name}>
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.nameText}>
                {column.name}
              </Text>
              <KeyMark column={column} />
            </View>
            <CellText
              cell={row.cells[columnIndex]}
              category={column.category}
              color={getCellStatus(row, columnIndex) === 'edited' ? 'warning' : undefined}
              isStruckOut={row.status === 'deleted'}
            />
          </View>
        ))}
        {presentFields.length > MAX_FIELD_COUNT && (
          <Text variant="caption" color="accent">
            {t('grid.moreColumns', { count: presentFields.length - MAX_FIELD_COUNT })}
          </Text>
        )}
      </Touchable>
    </Card>
  );
}

/** The card layout of a `DataGrid`: one card a row. */
export function RowCards({
  columns,
  rows,
  hiddenColumnIndexes,
  isLoading,
  emptyState,
  pageKey,
  isRefreshing = false,
  onRefresh,
  onCellPress,
}: DataGridProps): ReactNode {
  if (isLoading) return <SkeletonList style={[styles.content, styles.skeleton]} />;
  if (rows.length === 0) return emptyState;
  const fields = columns
    .map((column, columnIndex) => ({ column, columnIndex }))
    .filter(({ columnIndex }) => !hiddenColumnIndexes?.includes(columnIndex));
  return (
    <FlashList
      key={pageKey}
      data={rows}
      refreshing={isRefreshing}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => <RowCard row={item} fields={fields} onPress={() => onCellPress?.(index, 0)} />}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  skeleton: { flex: 1 },
  card: { marginBottom: 10 },
  body: { gap: 6, padding: CARD_PADDING },
  badge: { alignSelf: 'flex-start' },
  field: { flexDirection: 'row', gap: 12, minHeight: 19 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4, width: '34%' },
  nameText: { flexShrink: 1 },
});
