import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import type { TextRange } from '../../CodeEditor';

function createMark(className: string, start: number, end: number): DecorationSet {
  return start < end ? Decoration.set(Decoration.mark({ class: className }).range(start, end)) : Decoration.none;
}

export const setErrorRange = StateEffect.define<TextRange | null>();

/** Underlines the position of an error until the text changes. */
export const errorMark = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(decorations, transaction) {
    for (const effect of transaction.effects) {
      if (!effect.is(setErrorRange)) continue;
      const { start, end } = effect.value ?? { start: 0, end: 0 };
      return createMark('cm-errorMark', start, Math.min(end, transaction.newDoc.length));
    }
    return transaction.docChanged ? Decoration.none : decorations;
  },
  provide: (field) => EditorView.decorations.from(field),
});

/** Marks the selection of an unfocused editor. Marking it during a drag would interrupt the system's handles. */
export const retainedSelectionMark = EditorView.decorations.of((view) => {
  const { from, to } = view.state.selection.main;
  return view.hasFocus ? Decoration.none : createMark('cm-retainedSelection', from, to);
});
