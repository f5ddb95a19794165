import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme/createStyles';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { getCellLabel } from '../grid/CellText';
import type { GridColumn } from '../grid/GridColumn';
import type { GridRow } from '../grid/GridRow';
import { KeyMark } from '../grid/KeyMark';
import { FieldLabel } from './FieldLabel';
import { FieldValue, hasFullView, ReplacedValue } from './FieldValue';

export interface FieldActions {
  onEdit?: () => void;
  onUndo?: () => void;
  /** Opens the row that a foreign key refers to. */
  link?: { tableName: string; onPress: () => void };
}

interface FieldRowProps extends FieldActions {
  column: GridColumn;
  columnIndex: number;
  row: GridRow;
  onView: () => void;
  onLongPress: () => void;
}

export function FieldRow({
  column,
  columnIndex,
  row,
  link,
  onEdit,
  onUndo,
  onView,
  onLongPress,
}: FieldRowProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const styles = useStyles();
  const { name } = column;
  const cell = row.cells[columnIndex];
  const replacedCell = row.replacedCells?.[columnIndex];
  const color = replacedCell === undefined ? undefined : 'warning';
  return (
    <View style={[styles.row, link && styles.rowWithLink, color && styles.edited]}>
      <Touchable
        label={onEdit ? t('row.editField', { name }) : name}
        aria-valuetext={getCellLabel(cell)}
        feedback="highlight"
        style={[styles.body, link && styles.bodyWithLink]}
        onPress={onEdit ?? onView}
        onLongPress={onLongPress}
      >
        <FieldLabel name={name} detail={column.typeName} color={color} leading={<KeyMark column={column} />} />
        <View style={styles.values}>
          <FieldValue cell={cell} category={column.category} color={color} />
          {replacedCell !== undefined && <ReplacedValue cell={replacedCell} />}
        </View>
      </Touchable>
      {link && (
        <Chip
          label={link.tableName}
          accessibilityLabel={t('row.openReferencedRow', { tableName: link.tableName })}
          trailingIcon={ArrowRight}
          tone="accent"
          style={styles.link}
          onPress={link.onPress}
        />
      )}
      {hasFullView(cell) && (
        <IconButton
          icon={Maximize2}
          iconSize={17}
          color="textMuted"
          label={t('row.viewField', { name })}
          onPress={onView}
        />
      )}
      {onUndo && (
        <IconButton
          icon={Undo2}
          iconSize={19}
          color="warning"
          label={t('edits.undoField', { name })}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  edited: { backgroundColor: colors.warningSoft },
  body: { flex: 1, gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: 9 },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, minHeight: 22 },
  rowWithLink: isLargeText ? { flexWrap: 'wrap', paddingBottom: 9 } : {},
  bodyWithLink: isLargeText ? { minWidth: '100%' } : {},
  link: isLargeText ? { maxWidth: '90%', marginLeft: CARD_PADDING } : { maxWidth: '45%', marginRight: CARD_PADDING },
}));
