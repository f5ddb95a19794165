import FileCode from 'lucide-react-native/icons/file-code';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CodeEditorProps } from '../../../services/CodeEditor';
import { useServices } from '../../../services/ServicesContext';
import { Chip } from '../../../ui/Chip';
import { createStyles } from '../../../ui/theme/createStyles';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../ui/theme/metrics';
import type { EditorTextSupport } from '../EditorFamily';
import { useEditorOptions } from './useEditorOptions';

const BORDER_WIDTH = StyleSheet.hairlineWidth;

interface EditorSurfaceProps extends Omit<CodeEditorProps, 'options' | 'onContentHeightChange'> {
  support: EditorTextSupport;
  /** True fits the editor to its text, to leave room for results. False fills the screen. */
  isCompact: boolean;
  /** The editor stays mounted while hidden, because its page holds the undo history. */
  isHidden: boolean;
  onSelectTemplate(text: string): void;
}

export function EditorSurface({
  support,
  isCompact,
  isHidden,
  onSelectTemplate,
  ...editorProps
}: EditorSurfaceProps): ReactNode {
  const { CodeEditor } = useServices();
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const { language, editorLabel, placeholder, templates } = support;
  const options = useEditorOptions(language, editorLabel, placeholder);
  const sizeStyle = isCompact ? [styles.compact, { height: contentHeight + BORDER_WIDTH }] : styles.fill;

  return (
    <>
      <View aria-hidden={isHidden} style={isHidden ? styles.hidden : [styles.editor, sizeStyle]}>
        <CodeEditor options={options} onContentHeightChange={setContentHeight} {...editorProps} />
      </View>
      {editorProps.document.text === '' && templates.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.templateBar}
          contentContainerStyle={styles.templates}
        >
          {templates.map(({ title, text }) => (
            <Chip key={title} label={title} icon={FileCode} onPress={() => onSelectTemplate(text)} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  editor: {
    minHeight: TOUCH_TARGET_SIZE,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { maxHeight: '30%' },
  fill: { flex: 1 },
  hidden: { height: 0, overflow: 'hidden' },
  templateBar: { flexGrow: 0, backgroundColor: colors.surface },
  templates: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
}));
