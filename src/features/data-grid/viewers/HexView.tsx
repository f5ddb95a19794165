import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getBase64ByteCount } from '../../../encoding/bytes';
import { CodeText } from '../../../ui/CodeText';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { formatHexLine, HEX_LINE_BYTE_COUNT } from './binaryFormats';

/** The list keeps a layout for each item, so a large value is added to it in steps. */
const LINE_COUNT_STEP = 2048;

interface HexViewProps {
  base64: string;
  /** The offset that the first byte is labeled with. */
  baseOffset?: number;
}

function HexLine({ base64, baseOffset, lineIndex }: HexViewProps & { lineIndex: number }): ReactNode {
  const { offset, digits, ascii } = formatHexLine(base64, lineIndex, baseOffset);
  return (
    <CodeText
      code={[
        { text: offset, color: 'textMuted' },
        { text: ` ${digits.padEnd(HEX_LINE_BYTE_COUNT * 3)}` },
        { text: ascii, color: 'syntaxString' },
      ]}
    />
  );
}

export function HexView({ base64, baseOffset }: HexViewProps): ReactNode {
  const [maxLineCount, setMaxLineCount] = useState(LINE_COUNT_STEP);
  const lineCount = Math.min(maxLineCount, Math.ceil(getBase64ByteCount(base64) / HEX_LINE_BYTE_COUNT));
  const lineIndexes = useMemo(() => Array.from({ length: lineCount }, (_, lineIndex) => lineIndex), [lineCount]);
  return (
    <FlashList
      data={lineIndexes}
      contentContainerStyle={styles.content}
      renderItem={({ index }) => <HexLine base64={base64} baseOffset={baseOffset} lineIndex={index} />}
      onEndReached={() => setMaxLineCount(lineCount + LINE_COUNT_STEP)}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING },
});
