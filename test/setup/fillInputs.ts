import { fireEvent, screen } from '@testing-library/react-native';

export function fillInputs(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
}
