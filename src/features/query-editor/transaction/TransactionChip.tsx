import Check from 'lucide-react-native/icons/check';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { TransactionActions } from './useTransactionActions';

/** With less room beside the toolbar's buttons, the label would be truncated. */
const MIN_LABELED_WIDTH = 130;

/** Begins a transaction, or offers the two ways to end the open one. */
export function TransactionChip({
  actions,
  isDisabled,
}: {
  actions: TransactionActions;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation('editor');
  const isOpen = useStore(useWorkspace().session.editor.transaction, ({ status }) => status !== 'idle');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const hasRoomForLabel = availableWidth >= MIN_LABELED_WIDTH * useTheme().fontScale;
  const actionLabel = t(isOpen ? 'transaction.end' : 'transaction.begin');
  const controlProps = {
    icon: GitCommitHorizontal,
    isDisabled,
    onPress: isOpen ? (): void => setIsMenuOpen(true) : actions.begin,
  };

  return (
    <View style={styles.area} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      {hasRoomForLabel ? (
        <Chip
          {...controlProps}
          label={t('transaction.label')}
          accessibilityLabel={actionLabel}
          tone={isOpen ? 'warning' : 'neutral'}
        />
      ) : (
        <IconButton
          {...controlProps}
          label={actionLabel}
          color={isOpen ? 'warning' : 'accent'}
          style={styles.iconButton}
        />
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('transaction.end')}
        items={[
          { label: t('transaction.commit'), icon: Check, isDisabled: !isOpen, onPress: actions.commit },
          { label: t('transaction.rollback'), icon: Undo2, isDisabled: !isOpen, onPress: actions.rollBack },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: 'stretch', alignItems: 'flex-start' },
  iconButton: { marginVertical: -4, marginLeft: -10 },
});
