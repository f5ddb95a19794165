import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDatabase } from '../../servers/createTestDatabase';
import { pressButtons } from '../../setup/pressButtons';
import { pressTwice } from '../../setup/pressTwice';
import { createCacheDatabase } from '../../setup/redis/createCacheDatabase';
import { createModuleTypeDatabase } from '../../setup/redis/createModuleTypeDatabase';
import { renderWorkspace } from '../../setup/renderWorkspace';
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

describe('the key list', () => {
  async function renderKeyList() {
    const database = await createTestDatabase('redis');
    await database.runCommand('MSET', 'user:1042', 'active', 'draft', '');
    return { database, user: (await renderWorkspace(database)).user };
  }

  test('shows an added key', async () => {
    const { user } = await renderKeyList();
    await pressButtons(user, 'Add key');
    fireEvent.changeText(await screen.findByLabelText('Key name'), 'final');

    await pressButtons(user, 'Save', 'Back');

    expect(await screen.findByRole('button', { name: 'final' })).toBeOnTheScreen();
  });

  test('shows a renamed key under its new name only', async () => {
    const { user } = await renderKeyList();
    await pressButtons(user, 'draft', 'More', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Key name'), 'final');

    await pressButtons(user, 'Rename', 'Back');

    expect(await screen.findByRole('button', { name: 'final' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'draft' })).toBeNull();
  });

  test('drops a deleted key', async () => {
    const { database, user } = await renderKeyList();

    await pressButtons(user, 'draft', 'More', 'Delete key', 'Delete');

    expect(await screen.findByRole('button', { name: 'user:1042' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'draft' })).toBeNull();
    expect(await database.runCommand('EXISTS', 'draft')).toBe(0);
  });
});

test('a double tap on Save appends one element', async () => {
  const database = await createTestDatabase('redis');
  await database.runCommand('RPUSH', 'jobs', 'first');
  const { user } = await renderWorkspace(database);
  await pressButtons(user, 'jobs', 'Append element');
  fireEvent.changeText(await screen.findByLabelText('Value'), 'second');

  await pressTwice('Save');

  await waitFor(() => expect(screen.queryByLabelText('Value')).toBeNull());
  expect(await database.runCommand('LRANGE', 'jobs', 0, -1)).toEqual(['first', 'second']);
});

test('a confirmed FLUSHDB empties the key list', async () => {
  const { user } = await renderWorkspace(await createCacheDatabase());
  await screen.findByText('user:1042');
  await user.press(screen.getByRole('tab', { name: 'Command' }));
  fireEvent.changeText(await screen.findByLabelText('Command editor'), 'FLUSHDB');
  await pressButtons(user, 'Run', 'Run anyway');

  await user.press(await screen.findByRole('tab', { name: 'Data' }));

  expect(await screen.findByText('No keys')).toBeOnTheScreen();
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
