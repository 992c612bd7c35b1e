/** Mocks of the native modules that jest-expo does not cover. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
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
