import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchDirection, SearchResult, TerminalViewHandle } from '../../../services/TerminalView';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { KeyBar } from '../../../ui/KeyBar';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { useAndroidBack } from '../../../ui/useAndroidBack';

/** Searches from the newest output toward the oldest. */
export function SearchBar({ view, onClose }: { view: TerminalViewHandle; onClose(): void }): ReactNode {
  const { t } = useTranslation(['terminal', 'shared']);
  const [query, setQuery] = useState('');
  const [result, setResult] = useState<SearchResult | null>(null);
  const hasMatches = result !== null && result.matchCount > 0;

  function findText(text: string, direction: SearchDirection): void {
    setQuery(text);
    void view.findText(text, direction).then(setResult);
  }

  function getSummary(): string {
    if (!result || query === '') return '';
    if (!hasMatches) return t('shared:noMatches.title');
    if (result.matchIndex < 0) return t('search.manyMatches', { total: result.matchCount });
    return t('search.position', { position: result.matchIndex + 1, total: result.matchCount });
  }

  useAndroidBack(onClose);
  useEffect(() => () => void view.findText('', 'previous'), [view]);

  return (
    <KeyBar>
      <View style={styles.row}>
        <SearchField
          autoFocus
          label={t('search.field')}
          value={query}
          submitBehavior="submit"
          style={styles.field}
          onChangeText={(text) => findText(text, 'previous')}
          onSubmitEditing={() => findText(query, 'previous')}
        />
        <View style={styles.controls}>
          <IconButton
            icon={ChevronUp}
            label={t('search.previous')}
            isDisabled={!hasMatches}
            onPress={() => findText(query, 'previous')}
          />
          <IconButton
            icon={ChevronDown}
            label={t('search.next')}
            isDisabled={!hasMatches}
            onPress={() => findText(query, 'next')}
          />
          <Text
            role="status"
            accessibilityLiveRegion="polite"
            variant="caption"
            color="textMuted"
            style={styles.summary}
          >
            {getSummary()}
          </Text>
          <Button variant="plain" size="small" label={t('shared:done')} onPress={onClose} />
        </View>
      </View>
    </KeyBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: 4 },
  field: { flexGrow: 3, flexShrink: 1, flexBasis: 280, margin: 5 },
  controls: { flexGrow: 1, flexBasis: 260, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingHorizontal: 8 },
});
