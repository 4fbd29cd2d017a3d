import { configure } from '@testing-library/react-native';

// The library's own mock: its provider renders nothing until the native side reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Importing and flattening run real Skia, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
