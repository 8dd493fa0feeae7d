// Only native halves are replaced, so that each library's own JavaScript checks how the app calls it.
jest.mock('react-native-nitro-modules', () => require('./fakeCameraHardware').nitroModules);
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => require('./fakePhotoEditor').nativeModule);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./fakeKeychain').nativeModule);
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => require('node:crypto').getRandomValues(array) }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  __esModule: true,
  default: { getDocumentAsync: jest.fn() },
}));
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({ open: jest.fn() }));
}

// These come with the libraries.
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// react-native-modal uses InteractionManager, which warns that it is deprecated.
const { warn } = console;
console.warn = (message, ...rest) => String(message).startsWith('InteractionManager') || warn(message, ...rest);
