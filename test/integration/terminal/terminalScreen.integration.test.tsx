import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { getSharedServers } from '../../servers/getSharedServers';
import { startProxy } from '../../servers/startProxy';
import { createTestServices } from '../../setup/createTestServices';
import { renderApp, type User } from '../../setup/renderApp';
import { saveTestProfile } from '../../setup/saveTestProfile';
import { PROMPT } from '../../setup/terminal/openTestTerminal';
import {
  getTerminalInput,
  getTerminalText,
  pressEnter,
  renderTerminal,
  runCommand,
  typeText,
  waitForTerminalText,
} from '../../setup/terminal/terminalScreen';

const { openssh, postgresql } = getSharedServers();

async function pressControls(user: User, ...labels: string[]): Promise<void> {
  for (const label of labels) await user.press(await screen.findByLabelText(label));
}

/** Starts a program in raw mode that writes `setup`, reads `byteCount` bytes and prints them in hex. */
async function startRecorder(byteCount: number, setup = ''): Promise<void> {
  await runCommand(
    `stty raw -echo; printf '${setup}%s' {REA,DY}; echo "<$(head -c ${byteCount} | od -An -tx1) >"; stty sane`,
  );
  await waitFor(() => expect(getTerminalText()).toMatch(/READY$/));
}

async function readRecordedBytes(): Promise<string | undefined> {
  await waitFor(() => expect(getTerminalText().endsWith(PROMPT)).toBe(true));
  return [...getTerminalText().matchAll(/READY< (.*) >/g)].at(-1)?.[1];
}

async function insertNewSnippet(user: User, command: string): Promise<void> {
  await pressControls(user, 'More', 'Snippets', 'New snippet');
  await user.paste(await screen.findByLabelText('Name'), 'Sums');
  await user.paste(screen.getByLabelText('Command'), command);
  await pressControls(user, 'Save', 'Sums');
}

/** Leaves the text `first` at the prompt of the first shell. */
async function openSecondShell(): Promise<User> {
  const { user } = await renderTerminal(openssh);
  await typeText('first');
  await waitForTerminalText('first');
  await pressControls(user, 'More', 'New shell');
  await waitFor(() => expect(getTerminalText()).toBe(PROMPT));
  return user;
}

describe('keys', () => {
  test.each([
    ['never set', '', '1b 5b 41 1b 5b 44'],
    ['set', '\\e[?1h', '1b 4f 41 1b 4f 44'],
  ])('the arrow keys follow a cursor key mode that is %s', async (_description, setup, expected) => {
    const { user } = await renderTerminal(openssh);
    await startRecorder(6, setup);

    await pressControls(user, 'Up', 'Left');

    expect(await readRecordedBytes()).toBe(expected);
  });

  test('the arrow keys follow a cursor key mode that a later program resets', async () => {
    const { user } = await renderTerminal(openssh);
    await runCommand(String.raw`printf '\e[?1h%s\n' $((6*7))`);
    await waitForTerminalText(`42\n${PROMPT}`);
    await startRecorder(3, '\\e[?1l');

    await pressControls(user, 'Up');

    expect(await readRecordedBytes()).toBe('1b 5b 41');
  });

  test('a held arrow key repeats', async () => {
    await renderTerminal(openssh);
    await startRecorder(9);

    await fireEventAsync(screen.getByLabelText('Right'), 'longPress');

    expect(await readRecordedBytes()).toBe('1b 5b 43 1b 5b 43 1b 5b 43');
  });

  test('Ctrl latches for one typed key', async () => {
    const { user } = await renderTerminal(openssh);
    await startRecorder(2);

    await pressControls(user, 'Control');
    await typeText('cc');

    expect(await readRecordedBytes()).toBe('03 63');
  });

  test('Alt latches for one typed key', async () => {
    const { user } = await renderTerminal(openssh);
    await startRecorder(3);

    await pressControls(user, 'More keys', 'Alt');
    await typeText('bb');

    expect(await readRecordedBytes()).toBe('1b 62 62');
  });

  test('the input turns off capitalization, correction and spell checking', async () => {
    await renderTerminal(openssh);

    await typeText('deployr');

    await waitForTerminalText(`${PROMPT} deployr`);
    expect(getTerminalInput().props).toMatchObject({ autoCapitalize: 'none', autoCorrect: false, spellCheck: false });
  });
});

describe('paste and snippets', () => {
  test('lines go to a program without bracketed paste only after a confirmation', async () => {
    const { user, services } = await renderTerminal(openssh);
    await startRecorder(3);

    await services.clipboard.setText('x\ny');
    await pressControls(user, 'Paste', 'Cancel');
    await services.clipboard.setText('a\nb');
    await pressControls(user, 'Paste', 'Send and run');

    expect(await readRecordedBytes()).toBe('61 0d 62');
  });

  test('a snippet with line breaks waits at the prompt until Enter', async () => {
    const { user } = await renderTerminal(openssh);

    await insertNewSnippet(user, 'echo $((6*7))\necho $((7*8))\n');
    await waitFor(() => expect(getTerminalText()).toBe(`${PROMPT} echo $((6*7))\necho $((7*8))`));
    await pressEnter();

    await waitForTerminalText('\n42\n56\n');
  });

  test('Copy all output puts the terminal text on the clipboard', async () => {
    const { user, services } = await renderTerminal(openssh);

    await pressControls(user, 'More', 'Select text', 'Copy all output');

    await waitFor(async () => expect(await services.clipboard.getText()).toBe(PROMPT));
  });
});

describe('shells', () => {
  test('a read-only profile has no input, key bar or Paste', async () => {
    await renderTerminal(openssh, { isReadOnly: true });

    expect(screen.getByText('This terminal sends no input.')).toBeVisible();
    expect(screen.queryAllByLabelText(/^(Terminal input|Escape|Paste)$/)).toEqual([]);
  });

  test('the switcher returns to the first shell', async () => {
    const user = await openSecondShell();

    await pressControls(user, 'Bastion (2)');
    await user.press(within(await screen.findByLabelText('Shells')).getByLabelText('Bastion'));

    await waitForTerminalText(`${PROMPT} first`);
  });

  test('Connections counts the open shells', async () => {
    const user = await openSecondShell();

    await pressControls(user, 'Back');

    expect(await screen.findByText('2 open')).toBeVisible();
  });

  test('New shell replaces a shell that has ended with a blank one', async () => {
    const { user } = await renderTerminal(openssh);
    await runCommand('exit');
    await screen.findByText('The shell has ended');

    await pressControls(user, 'New shell');

    await waitFor(() => expect(getTerminalText()).toBe(PROMPT));
  });

  test('confirming Close on the last shell returns to Connections', async () => {
    const { user } = await renderTerminal(openssh);

    await pressControls(user, 'More', 'Close shell');
    await screen.findByText('Close this shell?');
    await pressControls(user, 'Close shell');

    expect(await screen.findByText('Connections')).toBeVisible();
    expect(screen.queryByText('1 open')).toBeNull();
  });

  test('a tunneled workspace opens a shell without a second login', async () => {
    const proxy = await startProxy(openssh);
    const services = createTestServices();
    const bastion = await saveTestProfile(services, openssh, { name: 'Bastion', port: proxy.port });
    await saveTestProfile(services, postgresql, { name: 'Orders', tunnelProfileId: bastion.id });
    const { user } = await renderApp(services);
    await pressControls(user, 'Orders');
    await screen.findByText('customers');

    await pressControls(user, 'Open a shell on Bastion');

    await waitForTerminalText(PROMPT);
    expect(proxy.getStatistics().connectionCount).toBe(1);
  });
});

test('unmounting the app closes its shells', async () => {
  const proxy = await startProxy(openssh);
  await renderTerminal(openssh, { port: proxy.port });

  await screen.unmountAsync();

  await waitFor(() => expect(proxy.getOpenConnectionCount()).toBe(0));
});
