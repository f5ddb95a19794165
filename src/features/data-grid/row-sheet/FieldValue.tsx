import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { Cell } from '../../../../modules/database-driver/src';
import { getBase64ByteCount } from '../../../encoding/bytes';
import { getCellPreview, getCellText, isBytesCell, type BytesCell } from '../../../encoding/cells';
import { formatJson, isJsonContainer } from '../../../encoding/formatJson';
import { replaceNulCharacters } from '../../../encoding/replaceNulCharacters';
import { truncateText } from '../../../encoding/truncateText';
import { useFormatters } from '../../../i18n/useFormatters';
import { CodeText } from '../../../ui/CodeText';
import { Text } from '../../../ui/Text';
import { RADIUS } from '../../../ui/theme/metrics';
import { CellText, getCellColor, type CellTextProps } from '../grid/CellText';
import { findImageUri } from '../viewers/binaryFormats';
import { highlightJson } from '../viewers/highlightJson';

const MAX_INLINE_LENGTH = 600;
const MAX_INLINE_HEX_LENGTH = 66;

/** True when the value viewer shows more of `cell`, or shows it differently, than `FieldValue` does. */
export function hasFullView(cell: Cell | undefined): boolean {
  if (typeof cell !== 'string') return isBytesCell(cell ?? null);
  return cell.length > MAX_INLINE_LENGTH || isJsonContainer(cell);
}

function BytesValue({ cell, color }: Pick<CellTextProps, 'color'> & { cell: BytesCell }): ReactNode {
  const { formatByteCount } = useFormatters();
  const imageUri = findImageUri(cell.bytes);
  return (
    <View style={styles.bytes}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} resizeMode="cover" style={styles.thumbnail} />
      ) : (
        <Text variant="code" color={color}>
          {getCellPreview(cell, MAX_INLINE_HEX_LENGTH)}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {formatByteCount(getBase64ByteCount(cell.bytes))}
      </Text>
    </View>
  );
}

export function FieldValue({ cell, category, color }: Pick<CellTextProps, 'cell' | 'category' | 'color'>): ReactNode {
  const { t } = useTranslation('dataGrid');
  if (cell === null || cell === undefined) return <CellText cell={cell} color={color} />;
  if (isBytesCell(cell)) return <BytesValue cell={cell} color={color} />;
  if (cell === '') {
    return (
      <Text variant="caption" color={color ?? 'textMuted'} style={styles.emptyText}>
        {t('row.emptyText')}
      </Text>
    );
  }

  const text = replaceNulCharacters(truncateText(getCellText(cell), MAX_INLINE_LENGTH));
  const code = isJsonContainer(text) ? highlightJson(formatJson(text)) : text;
  return <CodeText variant="code" code={code} color={color ?? getCellColor(cell, category)} style={styles.text} />;
}

/** The value that a pending edit replaces. */
export function ReplacedValue({ cell }: { cell: Cell }): ReactNode {
  return cell === '' ? (
    <FieldValue cell={cell} />
  ) : (
    <CellText cell={cell} color="textMuted" numberOfLines={4} isStruckOut />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  emptyText: { fontStyle: 'italic' },
  bytes: { flexShrink: 1, gap: 2 },
  thumbnail: { width: 96, height: 96, marginVertical: 4, borderRadius: RADIUS.control },
});
