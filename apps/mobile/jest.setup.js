// Native libraries are replaced by the doubles that their makers ship, where they ship one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
require('react-native-gesture-handler/jestSetup')

for (const spec of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${spec}`, () => ({}))
}
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }))
jest.mock('uniwind', () => ({
  useUniwind: () => ({ theme: 'light' }),
  withUniwind: (component) => component,
}))

require('@/shared/i18n/setup')

const { act, configure } = require('@testing-library/react-native')
const { dismissToast } = require('@/shared/lib/toasts')

// The first render of a file compiles the screens it draws, which is slow on a cold cache.
configure({ asyncUtilTimeout: 20_000 })
afterEach(() => act(dismissToast))
