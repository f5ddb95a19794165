import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { type ProfileTarget, saveTestProfile } from '../saveTestProfile';
import { pressButtons } from '../sessions/connectionScreens';

type User = Parameters<typeof pressButtons>[0];

export function getSqlEditor() {
  return screen.getByLabelText('SQL editor');
}

export async function openSqlTab(user: User, profileName = 'Test'): Promise<void> {
  await pressButtons(user, profileName);
  await user.press(await screen.findByRole('tab', { name: 'SQL' }));
  await screen.findByLabelText('SQL editor');
}

export async function renderSqlTab(target: ProfileTarget, fields?: Parameters<typeof saveTestProfile>[2]) {
  const services = createTestServices();
  await saveTestProfile(services, target, fields);
  const app = await renderApp(services);
  await openSqlTab(app.user);
  return app;
}

/** Resolves when the run has ended. */
export async function runEditorText(user: User, text: string): Promise<void> {
  fireEvent.changeText(getSqlEditor(), text);
  await pressButtons(user, 'Run');
  await screen.findByRole('button', { name: 'Run', disabled: false });
}
