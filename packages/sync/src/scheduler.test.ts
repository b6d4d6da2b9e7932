import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { syncScheduler } from './scheduler'

beforeEach(() => void vi.useFakeTimers({ now: 0 }))
afterEach(() => void vi.useRealTimers())

test('it backs off while sync fails, polls once it works, and rests in the background', async () => {
  const seconds = []
  const scheduler = syncScheduler(async () => seconds.push(Date.now() / 1000) > 8)

  scheduler.resume()
  await vi.advanceTimersByTimeAsync(200_000)
  scheduler.pause()
  await vi.advanceTimersByTimeAsync(200_000)

  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183, 198])
})

test('requests made during a sync share one more, which starts after it', async () => {
  const finishes = []
  const scheduler = syncScheduler(() => new Promise((finish) => finishes.push(finish)))
  void scheduler.request()
  await vi.advanceTimersByTimeAsync(0)

  const later = Promise.all([scheduler.request(), scheduler.request()])
  finishes[0](false)
  await vi.advanceTimersByTimeAsync(0)
  finishes[1](true)

  expect(await later).toEqual([true, true])
  expect(finishes).toHaveLength(2)
})
