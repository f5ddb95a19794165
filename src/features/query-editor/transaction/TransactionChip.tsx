import Check from 'lucide-react-native/icons/check';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../../ui/Chip';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useWorkspace } from '../../workspace/WorkspaceContext';
import type { TransactionActions } from './useTransactionActions';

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
  return (
    <>
      <Chip
        icon={GitCommitHorizontal}
        label={t('transaction.label')}
        accessibilityLabel={t(isOpen ? 'transaction.end' : 'transaction.begin')}
        tone={isOpen ? 'warning' : 'neutral'}
        isDisabled={isDisabled}
        onPress={isOpen ? () => setIsMenuOpen(true) : actions.begin}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('transaction.end')}
        items={[
          { label: t('transaction.commit'), icon: Check, isDisabled: !isOpen, onPress: actions.commit },
          { label: t('transaction.rollback'), icon: Undo2, isDisabled: !isOpen, onPress: actions.rollBack },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
