// Stand-ins for the phone's native modules. All of the app's own native-side code runs above them.
// This one comes first, so that its check runs before the library unmounts the screen.
import './standIns/modal.js';
import { configure } from '@testing-library/react-native';
import refuseWebStyles from './standIns/styles.js';

configure({ asyncUtilTimeout: 30_000 });
refuseWebStyles();
// Hermes has none, so pmtiles unpacks its directories another way.
delete global.DecompressionStream;

jest.mock('react-native/Libraries/Modal/Modal', () => require('./standIns/modal.js'));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./standIns/appState.js'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock.js'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => require('./standIns/netinfo.js'));
jest.mock('@op-engineering/op-sqlite', () => require('./standIns/opSqlite.js'));
jest.mock('react-native-webview', () => require('./standIns/webView.js'));
jest.mock('@react-native-community/geolocation', () => require('./standIns/geolocation.js'));
jest.mock('react-native-keychain', () => require('./standIns/keychain.js'));
jest.mock('react-native-config', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => ({ filePath: `/cache/${fileName}.pdf` })),
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(() => require('./standIns/modal.js').presentPicker('The share sheet')),
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./standIns/files.js'));
jest.mock('@react-native-documents/picker', () => require('./standIns/documentPicker.js'));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// A real database and server answer in their own time, which `act` cannot wrap.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
