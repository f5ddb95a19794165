import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '../../../test/setup/createTestServices';
import { renderApp } from '../../../test/setup/renderApp';
import { createStores } from '../../storage/createStores';

async function openSettings(services = createTestServices()) {
  const app = await renderApp(services);
  await app.user.press(await screen.findByRole('button', { name: 'Settings' }));
  return app;
}

function createServicesWithHistory(entryCount: number): TestServices {
  const services = createTestServices();
  const { history } = createStores(services);
  for (let index = 0; index < entryCount; index++) {
    history.record({ profileId: 'other', text: `SELECT ${index}`, durationMs: 1, rowCount: 1, error: null });
  }
  return services;
}

test('a theme applies at once', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EDEFF5' });
});

test.each([
  ['Language', 'Deutsch', { language: 'de' }],
  ['Rows per page', '500', { pageSize: 500 }],
])('%s is saved', async (settingName, optionName, expected) => {
  const { user, services } = await openSettings();

  await user.press(screen.getByRole('button', { name: settingName }));
  await user.press(screen.getByRole('radio', { name: optionName }));

  expect(createStores(services).settings.getState()).toMatchObject(expected);
});

test('a font size changes by one point', async () => {
  const { user, services } = await openSettings();

  await user.press(screen.getByRole('button', { name: 'Larger terminal font' }));

  expect(createStores(services).settings.getState()).toMatchObject({ terminalFontSize: 13, editorFontSize: 14 });
});

test('a failed save is shown and changes nothing', async () => {
  const { user, services } = await openSettings();
  services.keyValueStore.setFailing(true);

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('a lower history limit deletes older entries after a confirmation', async () => {
  const { user, services } = await openSettings(createServicesWithHistory(60));
  await user.press(screen.getByRole('button', { name: 'History limit' }));
  await user.press(screen.getByRole('radio', { name: '50' }));

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(createStores(services).history.getState()).toHaveLength(50);
});

test.each([
  ['Clear history', 0],
  ['Cancel', 3],
])('answering Clear history with %s leaves %d entries', async (answer, expected) => {
  const { user, services } = await openSettings(createServicesWithHistory(3));
  await user.press(screen.getByRole('button', { name: 'Clear history' }));

  await user.press(screen.getByRole('button', { name: answer }));

  expect(createStores(services).history.getState()).toHaveLength(expected);
});

test('Restore sample brings back a deleted sample', async () => {
  const services = createTestServices();
  createStores(services).firstLaunch.update({ hasInstalledSample: true });
  const { user } = await openSettings(services);

  await user.press(screen.getByRole('button', { name: 'Restore sample' }));
  await screen.findByText('Sample restored');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Sample database')).toBeOnTheScreen();
});

describe('the language', () => {
  test('a change applies at once', async () => {
    const { user } = await openSettings();

    await user.press(screen.getByRole('button', { name: 'Language' }));
    await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('the default is the language of the device', async () => {
    await renderApp(createTestServices({ device: { getLanguageTags: () => ['zh-Hans-CN'] } }));

    expect(await screen.findByRole('button', { name: '设置' })).toBeOnTheScreen();
  });

  test('the default follows a change on the device while the app runs', async () => {
    const getLanguageTags = jest.fn(() => ['en-US']);
    const { services } = await openSettings(createTestServices({ device: { getLanguageTags } }));

    getLanguageTags.mockReturnValue(['ru-RU']);
    await act(async () => services.lifecycle.emitAppStatus('active'));

    expect(screen.getByRole('heading', { name: 'Настройки' })).toBeOnTheScreen();
  });
});

describe('app lock', () => {
  async function lockOverOpenSheet() {
    const app = await openSettings();
    await app.user.press(screen.getByRole('switch', { name: 'App lock' }));
    await app.user.press(screen.getByRole('button', { name: 'Language' }));
    await act(async () => app.services.lifecycle.emitAppStatus('background'));
    return app;
  }

  test('turning it on hides the snapshot in the app switcher', async () => {
    const { user, services } = await openSettings();

    await user.press(screen.getByRole('switch', { name: 'App lock' }));

    expect(services.appLock.isSnapshotHidden).toBe(true);
  });

  test('it stays off on a device without a passcode', async () => {
    const { user, services } = await openSettings();
    services.appLock.isEnrolled = false;

    await user.press(screen.getByRole('switch', { name: 'App lock' }));

    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  test('it covers an open sheet', async () => {
    await lockOverOpenSheet();

    expect(screen.getByRole('heading')).toHaveTextContent('Workbench is locked');
  });

  test('unlocking returns to the open sheet', async () => {
    const { user } = await lockOverOpenSheet();

    await user.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Language');
  });
});

describe('an unreadable record', () => {
  const NOTICE_TITLE = '1 saved record could not be read';

  function launchWithDamagedSettings() {
    const services = createTestServices();
    services.keyValueStore.set('settings', '{"version":1,"data":');
    return renderApp(services);
  }

  test('is reported at the first launch only', async () => {
    const { user, restartApp } = await launchWithDamagedSettings();
    await screen.findByText(NOTICE_TITLE);
    await user.press(screen.getByRole('button', { name: 'Close' }));

    await restartApp();

    await screen.findByText('Sample database');
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('is shared unchanged', async () => {
    const { user, services } = await launchWithDamagedSettings();

    await user.press(await screen.findByRole('button', { name: 'Share records' }));

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    expect(JSON.parse(services.shareSheet.sharedFiles[0]!.text)).toMatchObject([{ text: '{"version":1,"data":' }]);
  });
});
