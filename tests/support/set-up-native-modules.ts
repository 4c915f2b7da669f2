import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import './inject-stylesheet';

// The first render of a screen also transforms and loads its modules.
configure({ asyncUtilTimeout: 20_000 });

// The automatic cleanup yields to the event loop before it unmounts, so timers
// of the lists and the tab navigator would set state outside `act`.
afterEach(cleanupAsync);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The test renderer has no native view tags, and a sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1
}));
