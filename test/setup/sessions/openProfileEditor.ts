import { screen } from '@testing-library/react-native';
import { pressButtons } from '../pressButtons';
import type { User } from '../renderApp';

export async function openProfileEditor(user: User, profileName: string): Promise<void> {
  await pressButtons(user, `Actions for ${profileName}`, 'Edit');
  await screen.findByRole('button', { name: 'Save' });
}
