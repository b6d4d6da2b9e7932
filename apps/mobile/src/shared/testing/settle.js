import { act } from '@testing-library/react-native'

/** With Jest's fake timers: lets storage, sync and whatever follows them run to their end. */
export async function settle(action) {
  let result
  await act(async () => {
    result = await action?.()
  })
  for (let turn = 0; turn < 3; turn += 1) await act(() => jest.advanceTimersByTimeAsync(100))
  return result
}
