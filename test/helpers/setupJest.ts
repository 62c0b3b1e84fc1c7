jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;
