import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../../i18n/useFormatters';
import type { HistoryEntry } from '../../../storage/createHistoryStore';
import { HeaderButton } from '../../../ui/HeaderButton';
import { Icon } from '../../../ui/Icon';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { useConfirm } from '../../../ui/useConfirm';
import { useToast } from '../../../ui/useToast';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { EditorTextSupport } from '../EditorFamily';
import { QueryList } from './QueryList';
import { getPreviewText, QueryPreview } from './QueryPreview';

interface HistorySheetProps extends Pick<EditorTextSupport, 'highlightText'> {
  onOpenText(text: string): void;
  onClose(): void;
}

export function HistorySheet({ highlightText, onOpenText, onClose }: HistorySheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'shared']);
  const { formatDateTime, formatDuration } = useFormatters();
  const { profile } = useWorkspace();
  const { history } = useStores();
  const confirm = useConfirm();
  const toast = useToast();
  const belongsToProfile = (entry: HistoryEntry): boolean => entry.profileId === profile.id;
  const entries = useStore(history).filter(belongsToProfile).reverse();

  async function clearHistory(): Promise<void> {
    const texts = {
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clear'),
    };
    if (await confirm({ ...texts, icon: Trash, isDestructive: true })) history.removeWhere(belongsToProfile);
  }

  function renderEntry({ text, isExcerpt, ranAt, durationMs, rowCount, error }: HistoryEntry): ReactNode {
    const rowText = rowCount !== null && t('result.rows', { count: rowCount });
    const summary = [formatDateTime(ranAt), formatDuration(durationMs), rowText].filter(Boolean).join(' · ');
    return (
      <Touchable
        label={getPreviewText(text)}
        accessibilityHint={error ?? summary}
        feedback="highlight"
        style={styles.entry}
        onPress={() => (isExcerpt ? toast.showInfo(t('history.excerpt')) : onOpenText(text))}
      >
        <QueryPreview text={text} lineCount={3} highlightText={highlightText} />
        {error !== null && (
          <View style={styles.error}>
            <Icon icon={CircleAlert} size={14} color="danger" />
            <Text variant="caption" color="danger" numberOfLines={2} style={styles.errorText}>
              {error}
            </Text>
          </View>
        )}
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('history.title')}
      layout="fill"
      closeButton="close"
      actions={entries.length > 0 && <HeaderButton label={t('shared:clear')} onPress={() => void clearHistory()} />}
      onClose={onClose}
    >
      <QueryList
        items={entries}
        emptyState={{ icon: History, title: t('history.emptyTitle'), message: t('history.emptyMessage') }}
        getSearchText={(entry) => `${entry.text}\n${entry.error ?? ''}`}
        renderItem={renderEntry}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 5, paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  errorText: { flex: 1 },
});
