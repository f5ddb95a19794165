import { createHeadlessEmulator } from '../../../../test/setup/terminal/createHeadlessEmulator';

const SIZE = { columnCount: 10, rowCount: 5 };

test('the scrollback keeps 5,000 rows', async () => {
  const { emulator } = createHeadlessEmulator();
  await emulator.write({ text: '\r\ny'.repeat(6000), size: SIZE });
  expect(emulator.readText('all').split('\n')).toHaveLength(5005);
});

test('a wrapped line is read as one line', async () => {
  const { emulator } = createHeadlessEmulator();
  await emulator.write({ text: 'systemctl restart\r\nnext', size: SIZE });
  expect(emulator.readText('viewport')).toBe('systemctl restart\nnext');
});

test('a request to read the clipboard gets no reply', async () => {
  const { emulator } = createHeadlessEmulator();
  const { reply } = await emulator.write({ text: '\x1b]52;c;?\x07', size: SIZE });
  expect(reply).toBe('');
});

test.each(['日', '😀'])('%s takes two cells', async (character) => {
  const { emulator, terminal } = createHeadlessEmulator();
  await emulator.write({ text: character, size: SIZE });
  expect(terminal.buffer.active.cursorX).toBe(2);
});
