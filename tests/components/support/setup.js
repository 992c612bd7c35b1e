/** Mocks of the native modules that jest-expo does not cover. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  // The library's mock renders neither the handle nor the footer, which hold a sheet's buttons.
  default: ({ handleComponent: Handle, footerComponent: Footer, children }) => (
    <>
      <Handle />
      {children}
      <Footer />
    </>
  ),
  BottomSheetFooter: ({ children }) => children,
}));
// A phone has no Buffer. With Node's, the library mistakes Expo's UTF-8 TextDecoder for a full one.
// It checks once, whichever of its modules is imported first.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
