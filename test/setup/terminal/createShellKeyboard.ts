import { createKeyboardInput, type KeyboardInput } from '../../../src/features/terminal/input/createKeyboardInput';
import { encodeKey } from '../../../src/features/terminal/input/encodeKey';
import type { ShellSession } from '../../../src/sessions/shells/ShellSession';

/** Returns a keyboard whose key presses go to `shell`, as on the terminal screen. */
export function createShellKeyboard(shell: ShellSession, platform = { isIos: false }): KeyboardInput {
  const keyboard = createKeyboardInput(platform);
  keyboard.setListeners({
    onKeyPresses(keyPresses) {
      for (const keyPress of keyPresses) shell.sendInput(encodeKey(keyPress, shell.output.modes));
    },
    onPaste() {},
  });
  return keyboard;
}
