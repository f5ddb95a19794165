import { act, fireEvent, screen } from '@testing-library/react-native';

/** Delivers both presses before the next render, as a double tap does while the JavaScript thread is busy. */
export async function pressTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
