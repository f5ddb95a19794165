import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SavedQuery } from '../../../storage/createSavedQueryStore';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { CARD_PADDING } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { useStores } from '../../StoresContext';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { EditorTextSupport } from '../EditorFamily';
import { QueryList } from './QueryList';
import { QueryPreview } from './QueryPreview';
import { type EditedQuery, SavedQueryFormSheet } from './SavedQueryFormSheet';

interface SavedQueriesSheetProps extends Pick<EditorTextSupport, 'highlightText' | 'maskSecrets'> {
  currentText: string;
  onOpenText(text: string, title: string): void;
  onClose(): void;
}

export function SavedQueriesSheet({
  currentText,
  highlightText,
  maskSecrets,
  onOpenText,
  onClose,
}: SavedQueriesSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const { profile } = useWorkspace();
  const [editedQuery, setEditedQuery] = useState<EditedQuery | null>(null);
  const queries = useStore(useStores().savedQueries)
    .filter((query) => query.profileId === null || query.profileId === profile.id)
    .sort((first, second) => first.title.localeCompare(second.title));

  function renderQuery(query: SavedQuery): ReactNode {
    const { title, text, profileId } = query;
    return (
      <View style={styles.row}>
        <Touchable label={title} feedback="highlight" style={styles.query} onPress={() => onOpenText(text, title)}>
          <View style={styles.heading}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {profileId === null && <Badge label={t('saved.shared')} />}
          </View>
          <QueryPreview text={text} lineCount={2} highlightText={highlightText} />
        </Touchable>
        <IconButton
          icon={Pencil}
          iconSize={18}
          label={t('saved.editItem', { title })}
          onPress={() => setEditedQuery(query)}
        />
      </View>
    );
  }

  return (
    <>
      <Sheet
        title={t('saved.title')}
        layout="fill"
        closeButton="close"
        onClose={onClose}
        footer={
          <Button
            icon={BookmarkPlus}
            label={t('saved.saveCurrent')}
            isDisabled={currentText.trim() === ''}
            onPress={() => setEditedQuery({ title: '', text: currentText, profileId: profile.id })}
          />
        }
      >
        <QueryList
          items={queries}
          emptyState={{ icon: Bookmark, title: t('saved.emptyTitle'), message: t('saved.emptyMessage') }}
          getSearchText={(query) => `${query.title}\n${query.text}`}
          renderItem={renderQuery}
        />
      </Sheet>
      {editedQuery && (
        <SavedQueryFormSheet query={editedQuery} maskSecrets={maskSecrets} onClose={() => setEditedQuery(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  query: { flex: 1, gap: 4, paddingLeft: CARD_PADDING, paddingVertical: 11 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexShrink: 1 },
});
