import { createTestAppLock } from '../../../../test/setup/services/createTestAppLock';
import { AppLockController } from './AppLockController';

const PROMPT_TEXT = 'Unlock';

function createController({ isEnabled = true } = {}) {
  const appLock = createTestAppLock();
  const showPrompt = jest.spyOn(appLock, 'authenticateUser');
  return { appLock, showPrompt, controller: new AppLockController(appLock, () => isEnabled) };
}

test('an enabled lock is locked at launch', () => {
  expect(createController().controller.isLocked.getState()).toBe(true);
});

test.each([
  { isEnabled: true, status: 'background', expected: true },
  { isEnabled: true, status: 'inactive', expected: false },
  { isEnabled: false, status: 'background', expected: false },
] as const)(
  'with isEnabled $isEnabled, the status $status gives isLocked $expected',
  async ({ isEnabled, status, expected }) => {
    const { controller } = createController({ isEnabled });
    await controller.requestUnlock(PROMPT_TEXT);

    await controller.handleAppStatus(status, PROMPT_TEXT);

    expect(controller.isLocked.getState()).toBe(expected);
  },
);

test('a return from the background prompts once, also when the prompt is cancelled', async () => {
  const { appLock, showPrompt, controller } = createController();
  appLock.shouldAcceptUser = false;

  for (const status of ['background', 'active', 'inactive', 'active'] as const) {
    await controller.handleAppStatus(status, PROMPT_TEXT);
  }

  expect(showPrompt).toHaveBeenCalledTimes(1);
});

test('a prompt that sends the app to the background does not cause another prompt', async () => {
  const { showPrompt, controller } = createController();
  showPrompt.mockImplementation(async () => {
    await controller.handleAppStatus('background', PROMPT_TEXT);
    return false;
  });

  await controller.requestUnlock(PROMPT_TEXT);
  await controller.handleAppStatus('active', PROMPT_TEXT);

  expect(showPrompt).toHaveBeenCalledTimes(1);
});

test('a prompt that fails keeps the app locked', async () => {
  const { showPrompt, controller } = createController();
  showPrompt.mockRejectedValue(new Error('no current activity'));

  await controller.requestUnlock(PROMPT_TEXT);

  expect(controller.isLocked.getState()).toBe(true);
});

test('a device whose passcode was removed does not lock its user out', async () => {
  const { appLock, controller } = createController();
  appLock.isEnrolled = false;
  appLock.shouldAcceptUser = false;

  await controller.requestUnlock(PROMPT_TEXT);

  expect(controller.isLocked.getState()).toBe(false);
});
