import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Cell } from '../../../../modules/database-driver/src';
import { getCellPreview, isBytesCell, isNumberCell } from '../../../encoding/cells';
import type { TypeCategory } from '../../../engines/sql/catalog/Catalog';
import { isNumericCategory } from '../../../engines/sql/catalog/catalogLookup';
import { NullBadge } from '../../../ui/NullBadge';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/colors';

export function isNumericCell(cell: Cell | undefined, category: TypeCategory = 'other'): boolean {
  return isNumericCategory(category) || isNumberCell(cell ?? null);
}

export function getCellColor(cell: Cell, category?: TypeCategory): ColorName {
  if (isBytesCell(cell)) return 'textMuted';
  return isNumericCell(cell, category) ? 'syntaxNumber' : 'text';
}

/** Returns what a screen reader says for a cell. */
export function getCellLabel(cell: Cell | undefined): string {
  return cell === null ? 'NULL' : getCellPreview(cell ?? '');
}

export interface CellTextProps {
  /** Undefined is the column's default. */
  cell: Cell | undefined;
  category?: TypeCategory;
  color?: ColorName;
  isStruckOut?: boolean;
  numberOfLines?: number;
}

/** The start of a value, on one line unless `numberOfLines` allows more. */
export function CellText({ cell, category, color, isStruckOut, numberOfLines = 1 }: CellTextProps): ReactNode {
  const textStyle = [styles.text, isStruckOut && styles.struckOut];
  if (cell === null) return <NullBadge color={color} style={textStyle} />;
  if (cell === undefined) {
    return (
      <Text variant="badge" color="textMuted" numberOfLines={1} style={textStyle}>
        DEFAULT
      </Text>
    );
  }
  // Time-ordered ids differ only at their end.
  const ellipsizeMode = category === 'uuid' && numberOfLines === 1 ? 'middle' : 'tail';
  return (
    <Text
      variant="mono"
      color={color ?? getCellColor(cell, category)}
      numberOfLines={numberOfLines}
      ellipsizeMode={ellipsizeMode}
      style={textStyle}
    >
      {getCellPreview(cell)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, alignSelf: 'center' },
  struckOut: { textDecorationLine: 'line-through' },
});
