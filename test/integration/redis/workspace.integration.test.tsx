import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCacheDatabase } from '../../setup/redis/createCacheDatabase';
import { createModuleTypeDatabase } from '../../setup/redis/createModuleTypeDatabase';
import { renderWorkspace } from '../../setup/renderWorkspace';
import { pressButtons } from '../../setup/sessions/connectionScreens';
import { setWindowSize } from '../../setup/setWindowSize';
import { WINDOW_SIZES } from '../../setup/windowSizes';

test('the pattern and the type filter stay when the key list moves into the sidebar', async () => {
  const { user } = await renderWorkspace(await createCacheDatabase());
  await pressButtons(user, 'Stream');
  fireEvent.changeText(screen.getByLabelText('Key pattern'), 'cart');
  await screen.findByText('No matching keys');

  await act(async () => setWindowSize(WINDOW_SIZES.tablet));

  expect(screen.getByDisplayValue('cart')).toBeOnTheScreen();
  expect(await screen.findByText('No matching keys')).toBeOnTheScreen();
});

test('a JSON document is shown with every digit and cannot be edited', async () => {
  const { user } = await renderWorkspace(await createModuleTypeDatabase());

  await pressButtons(user, 'ReJSON-RL');

  expect(await screen.findByText('9007199254740993')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit value' })).toBeNull();
});

test('a key of another module leads to the Command tab', async () => {
  const { user } = await renderWorkspace(await createModuleTypeDatabase());

  await pressButtons(user, 'TSDB-TYPE', 'Open Command tab');

  expect(await screen.findByLabelText('Command editor')).toBeOnTheScreen();
});
