import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { disposePhones } from './phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React Native's mock reports 200% text; tests default to the standard size.
Dimensions.set({ window: { width: 393, height: 852, scale: 3, fontScale: 1 } });

// A query resolves as soon as it matches; the timeout only bounds a failure.
configure({ asyncUtilTimeout: 15_000 });

afterEach(disposePhones);
