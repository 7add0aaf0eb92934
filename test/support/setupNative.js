/**
 * @file Setup for the iOS and Android Jest projects: the libraries' own mocks of native modules.
 */

require('react-native-gesture-handler/jestSetup');

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({getLocales: jest.fn()}));

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    require('expo-localization').getLocales.mockReturnValue([{languageCode: 'en'}]);
});
