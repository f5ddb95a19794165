import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import type { TerminalViewHandle } from '../../../services/TerminalView';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useCopyToClipboard } from '../../../ui/useCopyToClipboard';

/** On iOS a `Text` can be copied only as a whole, and on Android a read-only `TextInput` cannot be selected. */
function SelectableText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('terminal');
  if (Platform.OS !== 'ios') {
    return (
      <Text selectable variant="mono">
        {text}
      </Text>
    );
  }
  return (
    <TextInput
      readOnly
      multiline
      scrollEnabled={false}
      variant="mono"
      label={t('selection.output')}
      value={text}
      onChangeText={() => undefined}
    />
  );
}

/** Shows the output as native text, which has the system's selection handles and stays still while output arrives. */
export function SelectTextSheet({ view, onClose }: { view: TerminalViewHandle; onClose(): void }): ReactNode {
  const { t } = useTranslation('terminal');
  const copyToClipboard = useCopyToClipboard();
  const scrollRef = useRef<ScrollView>(null);
  const [text, setText] = useState<string | null>(null);

  useEffect(() => void view.readText('viewport').then(setText), [view]);

  async function copyAll(): Promise<void> {
    const allText = await view.readText('all');
    if (allText === null) return;
    copyToClipboard(allText);
    onClose();
  }

  return (
    <Sheet
      title={t('selection.title')}
      closeButton="done"
      layout="fill"
      footer={<Button variant="secondary" icon={Copy} label={t('selection.copyAll')} onPress={() => void copyAll()} />}
      onClose={onClose}
    >
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {text ? (
          <Card isPadded>
            <SelectableText text={text} />
          </Card>
        ) : null}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
