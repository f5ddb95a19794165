import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { SshServerInfo } from '../../servers/TestServer';
import type { RenderedApp } from '../renderApp';
import { renderWorkspace } from '../renderWorkspace';
import type { TestProfileOptions } from '../saveTestProfile';
import { PROMPT } from './openTestTerminal';

export function getTerminalInput() {
  return screen.getByLabelText('Terminal input', { includeHiddenElements: true });
}

export function getTerminalText(): string {
  return screen.getByTestId('terminal-text', { includeHiddenElements: true }).props.children;
}

export async function waitForTerminalText(text: string): Promise<void> {
  await waitFor(() => expect(getTerminalText()).toContain(text));
}

export async function renderTerminal(server: SshServerInfo, fields: TestProfileOptions = {}): Promise<RenderedApp> {
  const app = await renderWorkspace(server, { name: 'Bastion', ...fields });
  await waitForTerminalText(PROMPT);
  return app;
}

/** Emits the events of a keyboard that appends to the hidden field. */
export async function typeText(typedText: string): Promise<void> {
  const text = getTerminalInput().props.value + typedText;
  await fireEventAsync.changeText(getTerminalInput(), text);
  await fireEventAsync(getTerminalInput(), 'fieldEdit', { nativeEvent: { text, compositionStart: -1 } });
}

export async function pressEnter(): Promise<void> {
  await fireEventAsync(getTerminalInput(), 'submitEditing');
}

export async function runCommand(command: string): Promise<void> {
  await typeText(command);
  await pressEnter();
}
