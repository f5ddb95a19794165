import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressTwice } from '../../test/setup/pressTwice';
import { renderWithUi } from '../../test/setup/renderWithUi';
import { TextPromptSheet } from './TextPromptSheet';

async function renderPrompt(onSubmit = jest.fn()) {
  const { user } = await renderWithUi(
    <TextPromptSheet title="Rename" label="Name" onSubmit={onSubmit} onClose={jest.fn()} />,
  );
  return { user, input: screen.getByLabelText('Name') };
}

test('its input turns off the corrections of the keyboard', async () => {
  const { input } = await renderPrompt();

  expect(input.props).toMatchObject({ autoCapitalize: 'none', autoCorrect: false, spellCheck: false });
});

test('a typed quote is straightened only where the system substitutes it', async () => {
  const { user, input } = await renderPrompt();

  await user.type(input, 'it’s');

  expect(input).toHaveDisplayValue(Platform.select({ ios: "it's", default: 'it’s' }));
});

test('a pasted quote is kept', async () => {
  const { user, input } = await renderPrompt();
  await user.type(input, 'it');

  await user.paste(input, 'it’');

  expect(input).toHaveDisplayValue('it’');
});

test('the quotes in the text that an IME commits are kept', async () => {
  const { input } = await renderPrompt();

  await fireEventAsync(input, 'keyPress', { nativeEvent: { key: '“你好”' } });
  await fireEventAsync.changeText(input, '“你好”');

  expect(input).toHaveDisplayValue('“你好”');
});

test('an empty value is refused beside the field', async () => {
  const { user } = await renderPrompt();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value');
});

test('a failed save shows the error and keeps the text', async () => {
  const { user, input } = await renderPrompt(jest.fn().mockRejectedValue(new Error('disk is full')));
  await user.paste(input, 'Revenue');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong: disk is full');
  expect(input).toHaveDisplayValue('Revenue');
});

test('a double tap on Save submits once', async () => {
  const onSubmit = jest.fn();
  const { user, input } = await renderPrompt(onSubmit);
  await user.paste(input, 'Revenue');

  await pressTwice('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
