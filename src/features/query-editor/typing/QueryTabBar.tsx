import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { QueryDraft } from '../../../storage/createQueryDraftStore';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useConfirm } from '../../../ui/useConfirm';
import type { QueryTabs } from './useQueryTabs';

interface QueryTabBarProps {
  tabs: QueryTabs;
  onTabClosed(documentId: string): void;
  /** Buttons at the end of the bar. */
  children: ReactNode;
}

export function QueryTabBar({ tabs, onTabClosed, children }: QueryTabBarProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const activeOffset = tabOffsets[tabs.document.id];

  useEffect(() => {
    if (activeOffset !== undefined) scrollRef.current?.scrollTo({ x: activeOffset - 4 * SCREEN_MARGIN });
  }, [activeOffset]);

  async function closeTab(draft: QueryDraft, title: string): Promise<void> {
    const confirmation = {
      icon: Trash,
      title: t('tabs.closeTitle', { title }),
      message: t('tabs.closeMessage'),
      confirmLabel: t('tabs.close'),
      isDestructive: true,
    };
    if (tabs.document.text.trim() !== '' && !(await confirm(confirmation))) return;
    tabs.closeTab(draft);
    onTabClosed(draft.id);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.tabs}
      >
        {tabs.drafts.map((draft) => {
          const title = draft.title ?? t('tabs.title', { number: draft.number });
          const isActive = draft.id === tabs.document.id;
          const canClose = isActive && (tabs.drafts.length > 1 || draft.text !== '');
          return (
            <View
              key={draft.id}
              onLayout={({ nativeEvent }) =>
                setTabOffsets((offsets) => ({ ...offsets, [draft.id]: nativeEvent.layout.x }))
              }
            >
              <Chip
                label={title}
                isSelected={isActive}
                style={styles.tab}
                onPress={() => tabs.activateTab(draft)}
                onRemove={canClose ? () => void closeTab(draft, title) : undefined}
              />
            </View>
          );
        })}
        <IconButton icon={Plus} iconSize={20} label={t('tabs.add')} style={styles.addButton} onPress={tabs.addTab} />
      </ScrollView>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  tabs: { alignItems: 'center', gap: 6, paddingLeft: SCREEN_MARGIN },
  tab: { maxWidth: 170 * fontScale, marginVertical: 6 },
  addButton: { marginLeft: -6 },
}));
