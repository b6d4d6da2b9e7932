import { DAY_MS, HOUR_MS } from '@dueday/dates'
import { expect, test } from 'vitest'
import { editStamps } from './edit-stamps'
import { NOW } from './testing'

const notBefore = NOW - 3 * HOUR_MS
const MADE = NOW - HOUR_MS

test.each([
  ['a right clock', MADE, NOW],
  ['a slow request', MADE, NOW - 10_000],
  ['a clock set a day ahead before the edit', MADE + DAY_MS, NOW + DAY_MS],
  ['a clock set a day back before the edit', MADE - DAY_MS, NOW - DAY_MS],
  ['a clock set a day ahead after the edit', MADE, NOW + DAY_MS],
  ['a clock set a day back after the edit', MADE, NOW - DAY_MS],
])('an edit keeps its true time with %s', (_, at, sentAt) => {
  expect(editStamps(sentAt, NOW)({ at, notBefore })).toBe(MADE)
})

test('a stamp stays between the device’s last sync and the present', () => {
  expect(editStamps(NOW, NOW)({ at: NOW + 400 * DAY_MS, notBefore })).toBe(NOW)
  expect(editStamps(NOW, NOW)({ at: 0, notBefore })).toBe(notBefore)
  expect(editStamps(NOW, NOW)({ at: MADE, notBefore: NOW + DAY_MS })).toBe(NOW)
})

test('a device’s edits keep their order', () => {
  const edits = [{ at: MADE }, { at: MADE - 5000 }]
  expect(edits.map(editStamps(NOW, NOW))).toEqual([MADE, MADE])
})
