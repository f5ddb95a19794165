import { timeoutManager } from '@tanstack/react-query';
import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { setWindowSize } from './setWindowSize';
import { WINDOW_SIZES } from './windowSizes';

// Screens wait for a real driver process, which can take seconds on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });
setUpTests();

// React Query keeps a five-minute timer for each unused query, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(() => setWindowSize(WINDOW_SIZES.phone));
