import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PendingEdit } from '../../../storage/createPendingEditStore';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { getHitSlop } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { countChanges } from '../edits/editList';
import { useChangeEdits } from '../edits/usePendingEdits';
import { ReviewSheet } from './ReviewSheet';
import type { Commit } from './useCommit';

const UNDO_DISCARD_TIMEOUT_MS = 10_000;
const SUMMARY_HEIGHT = 36;

export function PendingEditsBar({ commit }: { commit: Commit }): ReactNode {
  const { t } = useTranslation(['dataGrid', 'shared']);
  const styles = useStyles();
  const changeEdits = useChangeEdits();
  const [discardedEdits, setDiscardedEdits] = useState<PendingEdit[] | null>(null);

  useEffect(() => {
    if (!discardedEdits) return undefined;
    const timer = setTimeout(() => setDiscardedEdits(null), UNDO_DISCARD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [discardedEdits]);

  function discardEdits(): void {
    changeEdits((queue) => {
      const edits = queue.listEdits();
      queue.removeEdits(edits);
      setDiscardedEdits(edits);
    });
  }

  function restoreEdits(edits: PendingEdit[]): void {
    changeEdits(
      (queue) => queue.restoreEdits(edits),
      () => setDiscardedEdits(null),
    );
  }

  const secondaryAction = commit.isCommitting
    ? { label: t('shared:cancel'), onPress: commit.cancelCommit }
    : { label: t('shared:discard'), onPress: discardEdits };
  const summary = t('edits.changeCount', { count: commit.changeCount });

  return (
    <>
      {commit.changeCount > 0 && (
        <ActionBar direction="row">
          <Touchable
            label={summary}
            accessibilityHint={t('commit.reviewTitle')}
            hitSlop={getHitSlop(SUMMARY_HEIGHT)}
            style={styles.summary}
            onPress={commit.openReview}
          >
            <View style={styles.dot} />
            <Text variant="control">{summary}</Text>
            <Icon icon={ChevronRight} size={16} color="textMuted" />
          </Touchable>
          <View style={styles.buttons}>
            <Button variant="secondary" size="small" {...secondaryAction} />
            <Button
              label={t('commit.commit')}
              size="small"
              isDisabled={!commit.isWritable}
              isLoading={commit.isCommitting}
              onPress={commit.requestCommit}
            />
          </View>
        </ActionBar>
      )}
      {commit.changeCount === 0 && discardedEdits && (
        <ActionBar direction="row">
          <Text variant="control" color="textMuted" style={styles.discarded}>
            {t('edits.discarded', { count: countChanges(discardedEdits) })}
          </Text>
          <Button label={t('edits.undo')} variant="soft" size="small" onPress={() => restoreEdits(discardedEdits)} />
        </ActionBar>
      )}
      {commit.isReviewOpen && <ReviewSheet commit={commit} secondaryAction={secondaryAction} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: SUMMARY_HEIGHT },
  dot: { width: 7, height: 7, marginRight: 6, borderRadius: 4, backgroundColor: colors.warning },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 10, maxWidth: '100%' },
  discarded: { flexGrow: 1, maxWidth: '100%' },
}));
