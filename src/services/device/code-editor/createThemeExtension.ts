import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';
import type { EditorOptions } from '../../CodeEditor';
import { measureTextZoom } from '../dom/measureTextZoom';
import { PAGE_FONT_FAMILY } from '../dom/usePageFont';

const LINE_HEIGHT_RATIO = 22 / 14;

export function createThemeExtension({ colors, isDark, fontSize }: EditorOptions): Extension {
  const theme = EditorView.theme(
    {
      '&': {
        height: '100%',
        color: colors.text,
        backgroundColor: 'transparent',
        fontSize: `${fontSize / measureTextZoom()}px`,
        colorScheme: isDark ? 'dark' : 'light',
        '-webkit-text-size-adjust': '100%',
        '-webkit-tap-highlight-color': 'transparent',
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': {
        fontFamily: `${PAGE_FONT_FAMILY}, ui-monospace, monospace`,
        fontVariantLigatures: 'none',
        lineHeight: String(LINE_HEIGHT_RATIO),
        overscrollBehavior: 'contain',
      },
      '& .cm-content': { padding: '12px 0', caretColor: colors.accent },
      '.cm-line': {
        // A hanging indent tells the rest of a wrapped line from a new line.
        padding: '0 8px 0 2ch',
        textIndent: '-2ch',
        // When typing replaces a selection, Chromium copies the color of its first token onto the whole line.
        color: 'inherit !important',
      },
      '& .cm-gutters': { backgroundColor: 'transparent', color: colors.textMuted, border: 'none' },
      '.cm-lineNumbers .cm-gutterElement': { minWidth: '38px', padding: '0 11px 0 8px' },
      '.cm-placeholder': { color: colors.textMuted, textIndent: '0' },
      '& .cm-specialChar': { color: colors.textMuted },
      '&.cm-focused .cm-matchingBracket': { backgroundColor: colors.accentSoft },
      '&.cm-focused .cm-nonmatchingBracket': { backgroundColor: 'transparent' },
      // The system stops drawing a selection once the keyboard closes, while Run still applies to it.
      '&:not(.cm-focused) .cm-retainedSelection': { backgroundColor: colors.accentSoft },
      '.cm-errorMark': {
        textDecorationLine: 'underline',
        textDecorationStyle: 'wavy',
        textDecorationColor: colors.danger,
        textDecorationSkipInk: 'none',
        textUnderlineOffset: '3px',
      },
    },
    { dark: isDark },
  );
  const highlightStyle = HighlightStyle.define([
    { tag: [tags.keyword, tags.typeName, tags.bool, tags.null, tags.propertyName], color: colors.syntaxKeyword },
    { tag: tags.standard(tags.name), color: colors.syntaxFunction },
    { tag: tags.string, color: colors.syntaxString },
    { tag: tags.special(tags.string), color: colors.text },
    { tag: tags.number, color: colors.syntaxNumber },
    { tag: tags.comment, color: colors.textMuted },
  ]);
  return [theme, syntaxHighlighting(highlightStyle)];
}
