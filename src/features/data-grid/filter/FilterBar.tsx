import ListFilter from 'lucide-react-native/icons/list-filter';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Table2 from 'lucide-react-native/icons/table-2';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCellPreview } from '../../../encoding/cells';
import { isNullOperator, type Filter, type FilterCondition } from '../../../engines/sql/page/Filter';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeProvider';

const MAX_CHIP_VALUE_LENGTH = 24;
/** In a narrower window the label of the Filter button would push the first condition out of view. */
const MIN_LABELED_WIDTH = 360;

export type RowLayout = 'grid' | 'cards';

function formatChipLabel({ columnName, operator, value }: FilterCondition): string {
  if (isNullOperator(operator)) return `${columnName} ${operator}`;
  return `${columnName} ${operator} ${getCellPreview(value, MAX_CHIP_VALUE_LENGTH) || "''"}`;
}

interface FilterBarProps {
  filter: Filter;
  layout: RowLayout;
  /** More chips, after those of the conditions. */
  children: ReactNode;
  /** Is shown between the chips and the layout control. */
  pager: ReactNode;
  onEditFilter: () => void;
  onFilterChange: (filter: Filter) => void;
  onLayoutChange: (layout: RowLayout) => void;
}

export function FilterBar({
  filter,
  layout,
  children,
  pager,
  onEditFilter,
  onFilterChange,
  onLayoutChange,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const hasRoomForLabel = useWindowDimensions().width >= MIN_LABELED_WIDTH * useTheme().fontScale;
  const filterAction = { label: t('filter.title'), icon: ListFilter, onPress: onEditFilter };

  function removeCondition(conditionIndex: number): void {
    onFilterChange({
      ...filter,
      conditions: filter.conditions.filter((_condition, index) => index !== conditionIndex),
    });
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {hasRoomForLabel || filter.conditions.length === 0 ? (
          <Chip {...filterAction} />
        ) : (
          <IconButton {...filterAction} style={styles.iconButton} />
        )}
        {filter.conditions.map((condition, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <Text variant="badge" color="textMuted">
                {filter.combinator}
              </Text>
            )}
            <Chip
              label={formatChipLabel(condition)}
              tone="accent"
              isMono
              onPress={onEditFilter}
              onRemove={() => removeCondition(index)}
            />
          </Fragment>
        ))}
        {children}
      </ScrollView>
      {pager}
      <SegmentedControl
        shouldFitContent
        label={t('layout.label')}
        options={[
          { value: 'grid', label: t('layout.grid'), icon: Table2 },
          { value: 'cards', label: t('layout.cards'), icon: Rows3 },
        ]}
        value={layout}
        onChange={onLayoutChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: SCREEN_MARGIN, paddingBottom: 4 },
  chips: { alignItems: 'center', gap: 8, paddingLeft: SCREEN_MARGIN, paddingVertical: 6 },
  iconButton: { marginVertical: -6, marginHorizontal: -8 },
});
