import { fireEvent, screen } from '@testing-library/react-native';
import type { User } from '../renderApp';

/** Presses the buttons in order, waiting for each to appear. */
export async function pressButtons(user: User, ...names: string[]): Promise<void> {
  for (const name of names) await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openProfileEditor(user: User, profileName: string): Promise<void> {
  await pressButtons(user, `Actions for ${profileName}`, 'Edit');
  await screen.findByRole('button', { name: 'Save' });
}

export function fillInputs(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
}
