import { createHeadlessEmulator } from '../../../test/setup/terminal/createHeadlessEmulator';
import type { OutputSegment, TerminalDisplay } from '../../services/TerminalView';
import { COMPACTION_LENGTH, MAX_LOG_LENGTH } from './OutputLog';
import { ShellOutput } from './ShellOutput';

const SIZE = { columnCount: 20, rowCount: 5 };
const CURSOR_POSITION_QUERY = '\x1b[6n';
/** NUL takes room in the log and leaves the screen as it is. */
const FILLER = '\0'.repeat(32 * 1024);
const STALLED_DISPLAY: TerminalDisplay = {
  write: () => new Promise(() => undefined),
  createSnapshot: async () => null,
};

function setUpOutput() {
  const listeners = { onReply: jest.fn(), onIncompleteReplay: jest.fn() };
  const output = new ShellOutput(listeners);
  const append = (text: string, size = SIZE) => output.append({ text, size });

  async function appendFiller(length: number): Promise<void> {
    for (let index = 0; index < length / FILLER.length; index++) await append(FILLER);
  }

  async function attachEmulator() {
    const { emulator, terminal } = createHeadlessEmulator();
    const write = jest.spyOn(emulator, 'write');
    output.attachDisplay(emulator);
    await Promise.all(write.mock.results.map(({ value }) => value));
    const replayedText = write.mock.calls.map(([segment]: [OutputSegment]) => segment.text).join('');
    return { terminal, replayedText, getText: () => emulator.readText('all') };
  }

  return { ...listeners, output, append, appendFiller, attachEmulator };
}

test('a query is answered once, and not again when it is replayed', async () => {
  const { append, attachEmulator, onReply } = setUpOutput();
  await attachEmulator();
  await append(CURSOR_POSITION_QUERY);

  await attachEmulator();

  expect(onReply.mock.calls).toEqual([['\x1b[1;1R']]);
});

test('output is replayed at the size that it was written for', async () => {
  const { append, attachEmulator } = setUpOutput();
  await append('\x1b[99Cx\r\n', { columnCount: 4, rowCount: 5 });
  await append('');

  expect((await attachEmulator()).getText()).toBe('   x');
});

describe('a snapshot of a full-screen program', () => {
  async function replaySnapshot() {
    const { output, append, appendFiller, attachEmulator } = setUpOutput();
    await attachEmulator();
    await append('history\r\n\x1b[?1049h\x1b[?1h\x1b[Heditor');
    await appendFiller(COMPACTION_LENGTH + FILLER.length);
    return { ...(await attachEmulator()), output, append };
  }

  test('replaces the log', async () => {
    expect((await replaySnapshot()).replayedText.length).toBeLessThan(2 * FILLER.length);
  });

  test('keeps the alternate screen', async () => {
    expect((await replaySnapshot()).getText()).toBe('editor');
  });

  test('keeps the modes', async () => {
    expect((await replaySnapshot()).output.modes.hasApplicationCursorKeys).toBe(true);
  });

  test('keeps the normal screen', async () => {
    const { append, getText } = await replaySnapshot();

    await append('\x1b[?1049l');

    expect(getText()).toBe('history');
  });
});

test('a snapshot keeps the scroll region', async () => {
  const { append, appendFiller, attachEmulator } = setUpOutput();
  await attachEmulator();
  await append('\x1b[?1049h\x1b[3Hstatus\x1b[1;2ra\r\nb');
  await appendFiller(COMPACTION_LENGTH + FILLER.length);
  const { getText } = await attachEmulator();

  await append('\r\nc');

  expect(getText()).toBe('b\nc\nstatus');
});

test('no snapshot is taken within an escape sequence', async () => {
  const { append, appendFiller, attachEmulator } = setUpOutput();
  await attachEmulator();
  await appendFiller(COMPACTION_LENGTH - FILLER.length);
  await append(`${FILLER}\x1b[3`);
  await append('1mred');

  expect((await attachEmulator()).getText()).toBe('red');
});

describe('after twice the log limit of output without a display', () => {
  async function replayOverflowedLog() {
    const { append, appendFiller, attachEmulator, onIncompleteReplay } = setUpOutput();
    await append('\x1b[?1049;2004h');
    await appendFiller(2 * MAX_LOG_LENGTH);
    return { ...(await attachEmulator()), onIncompleteReplay };
  }

  let replay: Awaited<ReturnType<typeof replayOverflowedLog>>;

  beforeAll(async () => {
    replay = await replayOverflowedLog();
  });

  test('the log stays bounded', () => {
    expect(replay.replayedText.length).toBeLessThan(MAX_LOG_LENGTH + 100);
  });

  test('the modes are kept', () => {
    expect(replay.terminal.buffer.active.type).toBe('alternate');
    expect(replay.terminal.modes.bracketedPasteMode).toBe(true);
  });

  test('a redraw is requested', () => {
    expect(replay.onIncompleteReplay).toHaveBeenCalledTimes(1);
  });
});

describe('discarded output', () => {
  async function replayAfterGap(discardedTexts: string[], keptText = '') {
    const { append, appendFiller, attachEmulator } = setUpOutput();
    for (const text of discardedTexts) await append(text);
    await appendFiller(MAX_LOG_LENGTH + FILLER.length);
    await append(keptText);
    return attachEmulator();
  }

  test.each([
    ['a mode that is split across segments', [`${FILLER}\x1b[?20`, '04h'], { bracketedPasteMode: true }],
    ['a full reset', ['\x1b[?2004h\x1bc'], { bracketedPasteMode: false }],
    ['a soft reset', ['\x1b[?1h\x1b[!p'], { applicationCursorKeysMode: false }],
    ['a mode that is set again after a reset', ['\x1b[?1h\x1bc\x1b[?1h'], { applicationCursorKeysMode: true }],
    ['the keypad and insert modes', ['\x1b=\x1b[4h'], { applicationKeypadMode: true, insertMode: true }],
  ])('keeps the effect of %s', async (_description, discardedTexts, expectedModes) => {
    expect((await replayAfterGap(discardedTexts)).terminal.modes).toMatchObject(expectedModes);
  });

  test('keeps the scroll region', async () => {
    const { getText } = await replayAfterGap(['\x1b[?1049h\x1b[1;2r'], '\x1b[3Hstatus\x1b[Ha\r\nb\r\nc');

    expect(getText()).toBe('b\nc\nstatus');
  });

  test('of a full-screen program that has ended leaves the cursor below the marker', async () => {
    const { getText } = await replayAfterGap(['\x1b[?1049h\x1b[1;2r\x1b[?1049l'], 'a\r\nb');

    expect(getText()).toBe('\n[…]\na\nb');
  });
});

test('detaching a stalled display acknowledges its output', async () => {
  const { output, append } = setUpOutput();
  const detachDisplay = output.attachDisplay(STALLED_DISPLAY);
  const acknowledgement = append('a');

  detachDisplay();

  await expect(acknowledgement).resolves.toBeUndefined();
});

describe('a suspended display', () => {
  async function appendWhileSuspended() {
    const { output, append, attachEmulator } = setUpOutput();
    const { getText } = await attachEmulator();
    await append('a');
    output.setDisplaySuspended(true);
    await append('b');
    return { output, append, getText };
  }

  test('receives no output', async () => {
    expect((await appendWhileSuspended()).getText()).toBe('a');
  });

  test('catches up when it resumes', async () => {
    const { output, append, getText } = await appendWhileSuspended();

    output.setDisplaySuspended(false);
    await append('c');

    expect(getText()).toBe('abc');
  });
});
