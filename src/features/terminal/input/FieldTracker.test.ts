import fc from 'fast-check';
import { FieldTracker } from './FieldTracker';

const typedText = fc.string({ unit: fc.constantFrom('a', 'b', ' ', 'д', 'に', '한', '😀'), maxLength: 4 });
const fieldState = fc.record({ confirmedText: typedText, composition: fc.option(typedText) });

test.each([true, false])('with isIos %s, the keys of any edits produce the last confirmed text', (isIos) => {
  const property = fc.property(fc.array(fieldState), typedText, (states, lastText) => {
    const tracker = new FieldTracker({ isIos });
    const remoteCharacters: string[] = [];

    for (const { confirmedText, composition } of [...states, { confirmedText: lastText, composition: null }]) {
      const prefix = tracker.initialText + confirmedText;
      const edit = { text: prefix + (composition ?? ''), compositionStart: composition === null ? -1 : prefix.length };
      for (const key of tracker.applyEdit(edit)) {
        if (key === 'Backspace') remoteCharacters.pop();
        else remoteCharacters.push(key);
      }
    }

    expect(remoteCharacters.join('')).toBe(lastText);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
