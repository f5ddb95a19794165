import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatJson } from '../../../encoding/formatJson';
import { replaceNulCharacters } from '../../../encoding/replaceNulCharacters';
import { CodeText } from '../../../ui/CodeText';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { highlightJson } from './highlightJson';
import { splitIntoChunks } from './splitIntoChunks';

export function TextView({ text, isJson }: { text: string; isJson: boolean }): ReactNode {
  const chunks = useMemo(() => splitIntoChunks(isJson ? formatJson(text) : replaceNulCharacters(text)), [isJson, text]);
  return (
    <FlashList
      data={chunks}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <CodeText selectable code={isJson ? highlightJson(item) : item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING },
});
