import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React Native's preset reports a font scale of 2, which is the large-text layout.
const display = { fontScale: 1, height: 844, scale: 3, width: 390 };
Dimensions.set({ screen: display, window: display });
