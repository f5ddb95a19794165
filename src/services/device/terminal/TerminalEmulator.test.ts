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

test.each(['日', '😀'])('%s takes two cells', async (character) => {
  const { emulator, terminal } = createHeadlessEmulator();
  await emulator.write({ text: character, size: SIZE });
  expect(terminal.buffer.active.cursorX).toBe(2);
});
