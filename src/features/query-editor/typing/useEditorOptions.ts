import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { EditorLanguage, EditorOptions } from '../../../services/CodeEditor';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { useStores } from '../../StoresContext';

export function useEditorOptions(
  language: EditorLanguage,
  accessibilityLabel: string,
  placeholder = '',
): EditorOptions {
  const { colors, isDark, fontScale } = useTheme();
  const fontSize = useStore(useStores().settings, (settings) => settings.editorFontSize) * fontScale;
  return useMemo(
    () => ({ language, colors, isDark, fontSize, placeholder, accessibilityLabel }),
    [language, colors, isDark, fontSize, placeholder, accessibilityLabel],
  );
}
