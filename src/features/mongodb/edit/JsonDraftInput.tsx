import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { CodeEditorHandle, EditorChange } from '../../../services/CodeEditor';
import { useServices } from '../../../services/ServicesContext';
import { Section } from '../../../ui/Section';
import { createStyles } from '../../../ui/theme/createStyles';
import { RADIUS, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useEditorOptions } from '../../query-editor/typing/useEditorOptions';
import { findSyntaxErrorRange, JSON_LANGUAGE } from '../jsonEditing';
import type { DraftEditor } from './useDraftEditor';

const INITIAL_SELECTION = { start: 0, end: 0 };

/** Fills the rest of a sheet with the code editor. */
export function JsonDraftInput({ editor, label }: { editor: DraftEditor; label: string }): ReactNode {
  const { draft, conflict, error, isSaving } = editor;
  const { t } = useTranslation('mongodb');
  const { CodeEditor } = useServices();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const editorRef = useRef<CodeEditorHandle>(null);
  const options = useEditorOptions(JSON_LANGUAGE, label);
  const errorRange = useMemo(() => findSyntaxErrorRange(draft.text, error) ?? null, [draft.text, error]);
  const hasKeyboard = useKeyboardState((state) => state.isVisible);
  const hasRoomForHint = !hasKeyboard && !isLargeText && conflict === null;

  // The editor has no read-only state, and a hardware keyboard would go on typing in it.
  useEffect(() => {
    if (isSaving) editorRef.current?.executeCommand({ type: 'blur' });
  }, [isSaving]);

  function handleChange({ text }: EditorChange): void {
    if (text !== draft.text) editor.changeText(text);
  }

  return (
    <Section
      label={label}
      detail={draft.collectionName}
      footer={hasRoomForHint ? t('editor.hint') : undefined}
      style={[styles.section, hasKeyboard && styles.aboveKeyboard]}
    >
      <View style={[styles.frame, isSaving && styles.disabled]}>
        <CodeEditor
          ref={editorRef}
          document={{ id: draft.id, text: draft.text, selection: INITIAL_SELECTION }}
          options={options}
          errorRange={errorRange}
          onChange={handleChange}
        />
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { flex: 1, minHeight: '25%', paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  aboveKeyboard: { minHeight: '75%' },
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised },
  disabled: { pointerEvents: 'none' },
}));
