import fc from 'fast-check';
import { createHeadlessEmulator } from '../../../test/setup/terminal/createHeadlessEmulator';
import { OutputGap } from './OutputGap';

const PRIVATE_MODES = [1, 6, 7, 9, 45, 47, 66, 1000, 1002, 1003, 1004, 1047, 1049, 2004];
const OTHER_SEQUENCES = [
  '[4h',
  '[4l',
  '[2;9r',
  '[r',
  '[!p',
  'c',
  '=',
  '>',
  '(0',
  '(B',
  '[1;31m',
  '[2J',
  ']0;title\x07',
];

const privateModeSequence = fc
  .tuple(fc.array(fc.constantFrom(...PRIVATE_MODES), { minLength: 1, maxLength: 3 }), fc.constantFrom('h', 'l'))
  .map(([modes, action]) => `\x1b[?${modes.join(';')}${action}`);
const otherSequence = fc.constantFrom(...OTHER_SEQUENCES).map((sequence) => `\x1b${sequence}`);

async function readTerminalState(text: string) {
  const { emulator, terminal } = createHeadlessEmulator();
  await emulator.write({ text, size: { columnCount: 20, rowCount: 10 } });
  return { ...terminal.modes, bufferType: terminal.buffer.active.type };
}

test('the replacement text leaves xterm.js in the same modes as the output', async () => {
  const chunks = fc.array(fc.oneof(privateModeSequence, otherSequence, fc.string()), { size: 'medium' });
  const property = fc.asyncProperty(chunks, async (texts) => {
    const gap = new OutputGap();
    for (const text of texts) gap.addOutput(text);

    expect(await readTerminalState(gap.getReplacementText())).toEqual(await readTerminalState(texts.join('')));
  });

  await fc.assert(property, { seed: 1 });
});
