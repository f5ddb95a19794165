jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Where Buffer exists, @exodus/bytes mistakes Expo's UTF-8-only TextDecoder for Node's. Hermes has no Buffer, and
// the library checks once, so loading it without one selects the code that a phone runs.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
jest.requireActual('@exodus/bytes/hex.js');
globalThis.Buffer = nodeBuffer;
