import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { decodeBase64, decodeUtf8 } from '../../../encoding/bytes';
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

function listRepresentations(cell: NonNullCell): Representation[] {
  if (!isBytesCell(cell)) return listTextRepresentations(getCellText(cell));
  const imageUri = findImageUri(cell.bytes);
  const hex: Representation = { kind: 'hex', content: cell.bytes };
  if (imageUri) return [{ kind: 'image', content: imageUri }, hex];
  const text = cell.bytes.length <= MAX_CONVERTED_LENGTH ? decodeUtf8(decodeBase64(cell.bytes)) : null;
  return text ? [hex, ...listTextRepresentations(text)] : [hex];
}

function RepresentationView({ kind, content }: Representation): ReactNode {
  const { t } = useTranslation('dataGrid');
  if (kind === 'hex') return <HexView base64={content} />;
  if (kind !== 'image') return <TextView key={kind} text={content} isJson={kind === 'json'} />;
  return <Image alt={t('viewer.image')} source={{ uri: content }} resizeMode="contain" style={styles.fill} />;
}

/** Shows a complete value of any size as text, JSON, hexadecimal or an image. It fills its parent and scrolls. */
export function ValueViewer({ cell }: { cell: NonNullCell }): ReactNode {
  const { t } = useTranslation('dataGrid');
  const representations = useMemo(() => listRepresentations(cell), [cell]);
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
        <RepresentationView {...selected} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  fill: { flex: 1 },
});
