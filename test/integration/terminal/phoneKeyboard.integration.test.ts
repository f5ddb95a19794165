import { getSharedServers } from '../../servers/getSharedServers';
import { createShellKeyboard } from '../../setup/terminal/createShellKeyboard';
import { openTestTerminal, PROMPT } from '../../setup/terminal/openTestTerminal';

const { openssh } = getSharedServers();

async function openKeyboardTerminal(platform: { isIos: boolean }) {
  const terminal = await openTestTerminal(openssh);
  const keyboard = createShellKeyboard(terminal.shell, platform);
  const padding = keyboard.field.getState().text;

  /** Composes each text in turn, and confirms the last. */
  function composeTexts(...texts: string[]): void {
    for (const text of texts) keyboard.applyEdit({ text: padding + text, compositionStart: padding.length });
    keyboard.applyEdit({ text: padding + texts.at(-1), compositionStart: -1 });
  }

  return { ...terminal, keyboard, composeTexts };
}

describe.each([{ isIos: false }, { isIos: true }])('with isIos $isIos', (platform) => {
  test('a composed word with a correction is submitted once', async () => {
    const { keyboard, composeTexts, getLines, waitForLine, waitForPrompt } = await openKeyboardTerminal(platform);

    composeTexts('p', 'pw', 'pwd', 'pwdx', 'pwd');
    keyboard.pressKey({ key: 'Enter' });
    await waitForLine(openssh.homeDirectory);
    await waitForPrompt();

    expect(getLines()).toEqual([`${PROMPT} pwd`, openssh.homeDirectory, PROMPT]);
  });

  test('an input method sends only the confirmed candidate', async () => {
    const { shell, keyboard, composeTexts, getLines, waitForLine, waitForPrompt } =
      await openKeyboardTerminal(platform);
    shell.sendInput('stty -icanon -icrnl -echo; echo ready; head -c 7 | od -An -tx1\r');
    await waitForLine('ready');

    composeTexts('に', 'にほ', 'にほん', '日本');
    keyboard.pressKey({ key: '.' });
    await waitForPrompt();

    expect(getLines().at(-2)).toBe(' e6 97 a5 e6 9c ac 2e');
  });
});
