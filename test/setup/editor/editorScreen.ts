import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '../pressButtons';
import type { RenderedApp, User } from '../renderApp';
import { renderWorkspace } from '../renderWorkspace';
import type { ProfileTarget, TestProfileOptions } from '../saveTestProfile';

export function getSqlEditor() {
  return screen.getByLabelText('SQL editor');
}

async function selectSqlTab(user: User): Promise<void> {
  await user.press(await screen.findByRole('tab', { name: 'SQL' }));
  await screen.findByLabelText('SQL editor');
}

export async function openSqlTab(user: User, profileName = 'Test'): Promise<void> {
  await pressButtons(user, profileName);
  await selectSqlTab(user);
}

export async function renderSqlTab(target: ProfileTarget, options?: TestProfileOptions): Promise<RenderedApp> {
  const app = await renderWorkspace(target, options);
  await selectSqlTab(app.user);
  return app;
}

/** Resolves when the run has ended. */
export async function runEditorText(user: User, text: string): Promise<void> {
  fireEvent.changeText(getSqlEditor(), text);
  await pressButtons(user, 'Run');
  await screen.findByRole('button', { name: 'Run', disabled: false });
}
