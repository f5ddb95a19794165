import Play from 'lucide-react-native/icons/play';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditorDocument } from '../../../services/CodeEditor';
import { type Action, Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import type { RunScope } from './useRunActions';

/** A cheap test that runs on each keystroke. A semicolon in a string only shows a button that is not needed. */
const SECOND_STATEMENT_PATTERN = /;\s*\S/;

interface RunToolbarProps {
  document: EditorDocument;
  canRunStatement: boolean;
  secondStatementPattern?: RegExp;
  isDisabled: boolean;
  leading: ReactNode;
  secondaryAction: Action | undefined;
  onRun(scope: RunScope): void;
  onBeforePress(): void;
}

export function RunToolbar(props: RunToolbarProps): ReactNode {
  const { document, canRunStatement, isDisabled, leading, secondaryAction, onRun, onBeforePress } = props;
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const hasSelection = document.selection.start < document.selection.end;
  const hasSecondStatement = (props.secondStatementPattern ?? SECOND_STATEMENT_PATTERN).test(document.text);
  const hasStatementButton = canRunStatement && !hasSelection && hasSecondStatement;

  const createPressHandler = (action: () => void) => (): void => {
    onBeforePress();
    action();
  };

  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.actions}>
        {secondaryAction && (
          <Button
            size="small"
            variant="secondary"
            label={secondaryAction.label}
            isDisabled={isDisabled}
            onPress={createPressHandler(secondaryAction.onPress)}
          />
        )}
        {hasStatementButton && (
          <IconButton
            icon={StepForward}
            iconSize={20}
            label={t('run.statement')}
            isDisabled={isDisabled}
            style={styles.statementButton}
            onPress={createPressHandler(() => onRun('statement'))}
          />
        )}
        <Button
          size="small"
          icon={Play}
          isIconFilled
          label={t(hasSelection ? 'run.selection' : 'run.run')}
          isDisabled={isDisabled}
          onPress={createPressHandler(() => onRun('document'))}
        />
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
  leading: { flex: 1, alignItems: 'flex-start', minWidth: TOUCH_TARGET_SIZE },
  actions: {
    marginLeft: 'auto',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  statementButton: { margin: -4 },
}));
