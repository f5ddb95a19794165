import { Terminal } from '@xterm/headless';
import { EMULATOR_OPTIONS, TerminalEmulator } from '../../../src/services/device/terminal/TerminalEmulator';

/** Returns the app's emulator on an xterm.js without a DOM. */
export function createHeadlessEmulator(): { emulator: TerminalEmulator; terminal: Terminal } {
  const terminal = new Terminal(EMULATOR_OPTIONS);
  return { emulator: new TerminalEmulator(terminal), terminal };
}
