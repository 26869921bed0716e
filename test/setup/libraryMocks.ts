jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// The router's testing library installs this mock, which lacks useFrameCallback. Tests run the real
// library instead, behind the worklet guard.
jest.mock('react-native-reanimated/mock', () => {
  const { guardWorkletHooks } = jest.requireActual('./workletGuard');
  return guardWorkletHooks(jest.requireActual('react-native-reanimated'));
});

// Without a layout, FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));

jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
  useCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));
