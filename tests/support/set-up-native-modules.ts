import { configure } from '@testing-library/react-native';
import './inject-stylesheet';

// The first render of a screen also transforms and loads its modules.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
