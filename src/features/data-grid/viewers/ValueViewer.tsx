import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../../encoding/bytes';
import { getCellText, isBytesCell, type NonNullCell } from '../../../encoding/cells';
import { isJsonContainer } from '../../../encoding/formatJson';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { findImageUri } from './binaryFormats';
import { HexView } from './HexView';
import { TextView } from './TextView';

/** Decoding or indenting a longer value would block the JavaScript thread for seconds. */
const MAX_CONVERTED_LENGTH = 500_000;

interface Representation {
  kind: 'image' | 'json' | 'text' | 'hex';
  /** A data URI, text, or base64. */
  content: string;
}

function listTextRepresentations(content: string): Representation[] {
  const isJson = content.length <= MAX_CONVERTED_LENGTH && isJsonContainer(content);
  const kinds = isJson ? (['json', 'text'] as const) : (['text'] as const);
  return kinds.map((kind) => ({ kind, content }));
}

function listRepresentations(cell: NonNullCell, isByteString: boolean): Representation[] {
  if (isByteString && typeof cell === 'string' && cell.length <= MAX_CONVERTED_LENGTH) {
    return [...listTextRepresentations(cell), { kind: 'hex', content: encodeBase64(encodeUtf8(cell)) }];
  }
  if (!isBytesCell(cell)) return listTextRepresentations(getCellText(cell));
  const imageUri = findImageUri(cell.bytes);
  const hex: Representation = { kind: 'hex', content: cell.bytes };
  if (imageUri) return [{ kind: 'image', content: imageUri }, hex];
  const text = cell.bytes.length <= MAX_CONVERTED_LENGTH ? decodeUtf8(decodeBase64(cell.bytes)) : null;
  return text ? [hex, ...listTextRepresentations(text)] : [hex];
}

function RepresentationView({ kind, content, byteOffset }: Representation & { byteOffset?: number }): ReactNode {
  const { t } = useTranslation('dataGrid');
  if (kind === 'hex') return <HexView base64={content} baseOffset={byteOffset} />;
  if (kind !== 'image') return <TextView key={kind} text={content} isJson={kind === 'json'} />;
  return <Image alt={t('viewer.image')} source={{ uri: content }} resizeMode="contain" style={styles.fill} />;
}

export interface ValueViewerProps {
  cell: NonNullCell;
  /** Where `cell` starts in a value that is stored as bytes. Its text then has a hex view too. */
  byteOffset?: number;
}

/** Shows a complete value of any size as text, JSON, hexadecimal or an image. It fills its parent and scrolls. */
export function ValueViewer({ cell, byteOffset }: ValueViewerProps): ReactNode {
  const { t } = useTranslation('dataGrid');
  const representations = useMemo(() => listRepresentations(cell, byteOffset !== undefined), [byteOffset, cell]);
  const [selectedKind, setSelectedKind] = useState<Representation['kind']>();
  const selected = representations.find(({ kind }) => kind === selectedKind) ?? representations[0];
  if (!selected) return null;
  return (
    <View style={styles.viewer}>
      {representations.length > 1 && (
        <SegmentedControl
          label={t('viewer.showAs')}
          options={representations.map(({ kind }) => ({ value: kind, label: t(`viewer.${kind}`) }))}
          value={selected.kind}
          onChange={setSelectedKind}
        />
      )}
      <Card style={styles.fill}>
        <RepresentationView key={byteOffset} byteOffset={byteOffset} {...selected} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  fill: { flex: 1 },
});
