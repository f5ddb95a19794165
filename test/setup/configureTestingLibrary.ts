import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { setWindowSize } from './setWindowSize';
import { WINDOW_SIZES } from './windowSizes';

// Screens wait for a real driver process, which can take seconds on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });
setUpTests();
beforeEach(() => setWindowSize(WINDOW_SIZES.phone));
