import { yieldToEventLoop } from './yieldToEventLoop';

afterEach(() => {
  jest.useRealTimers();
  Reflect.deleteProperty(globalThis, 'requestIdleCallback');
});

test('resolves while timers are paused, as in the background on Android', async () => {
  jest.useFakeTimers();
  Reflect.set(globalThis, 'requestIdleCallback', (callback: () => void) => callback());

  await expect(yieldToEventLoop()).resolves.toBeUndefined();
});
