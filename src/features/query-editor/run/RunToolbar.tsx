import Play from 'lucide-react-native/icons/play';
import StepForward from 'lucide-react-native/icons/step-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditorDocument } from '../../../services/CodeEditor';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { RunScope } from './useRunActions';

/** A cheap test that runs on each keystroke. A semicolon in a string only shows a button that is not needed. */
const SECOND_STATEMENT_PATTERN = /;\s*\S/;

interface RunToolbarProps {
  document: EditorDocument;
  canRunStatement: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  leading: ReactNode;
  children: ReactNode;
  onRun(scope: RunScope): void;
  onCancel(): void;
}

export function RunToolbar(props: RunToolbarProps): ReactNode {
  const { document, canRunStatement, isBusy, isDisabled, leading, children, onRun, onCancel } = props;
  const { t } = useTranslation(['editor', 'shared']);
  const styles = useStyles();
  const hasSelection = document.selection.start < document.selection.end;
  const hasStatementButton = canRunStatement && !hasSelection && SECOND_STATEMENT_PATTERN.test(document.text);

  return (
    <View style={styles.toolbar}>
      {leading}
      <View style={styles.actions}>
        {children}
        {hasStatementButton && !isBusy && (
          <IconButton
            icon={StepForward}
            iconSize={20}
            label={t('run.statement')}
            isDisabled={isDisabled}
            style={styles.statementButton}
            onPress={() => onRun('statement')}
          />
        )}
        {isBusy ? (
          <Button
            size="small"
            variant="danger"
            icon={Square}
            isIconFilled
            label={t('shared:cancel')}
            onPress={onCancel}
          />
        ) : (
          <Button
            size="small"
            icon={Play}
            isIconFilled
            label={t(hasSelection ? 'run.selection' : 'run.run')}
            isDisabled={isDisabled}
            onPress={() => onRun('document')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  statementButton: { margin: -4 },
}));
