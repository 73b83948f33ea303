import { setUpTests } from 'react-native-reanimated';

// With Node's Buffer present, @exodus/bytes assumes that Expo's UTF-8-only TextDecoder is Node's.
// A phone has no Buffer, so the polyfill loads without it here too.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@/polyfills/textDecoder');
globalThis.Buffer = nodeBuffer;

setUpTests();

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers();
});
