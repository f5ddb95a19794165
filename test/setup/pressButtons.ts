import { screen } from '@testing-library/react-native';
import type { User } from './renderApp';

/** Presses the buttons in order, waiting for each to appear. */
export async function pressButtons(user: User, ...names: string[]): Promise<void> {
  for (const name of names) await user.press(await screen.findByRole('button', { name, disabled: false }));
}
