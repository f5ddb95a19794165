import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '../pressButtons';
import type { User } from '../renderApp';

export async function openStructure(user: User, tableName: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name: 'Structure' }));
  await pressButtons(user, tableName);
  await screen.findByRole('heading', { name: 'Columns' });
}

export async function openDiagram(user: User): Promise<void> {
  await user.press(await screen.findByRole('tab', { name: 'ER' }));
  fireEvent(screen.getByTestId('er-diagram'), 'layout', { nativeEvent: { layout: { width: 390, height: 650 } } });
  await screen.findByRole('button', { name: 'Fit to screen' });
}

/** Returns the texts between the header and the tab bar of the Structure tab, in reading order. */
export function listStructureTexts(): string[] {
  const texts = screen.getAllByText(/./).map((element) => element.children.join(''));
  return texts.slice(texts.indexOf('Columns'), texts.lastIndexOf('Data'));
}
