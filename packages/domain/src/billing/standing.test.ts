import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dueday/dates'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { advance, openingStanding } from './standing'
import { isLive } from './subscription'
import { answerTime, pollTime } from './timing'

const day = (n) => n * DAY_MS
const start = openingStanding(day(0), false)
const decline = (from, at, kind = 'declined') =>
  advance(from, { kind, at, reason: 'card_declined' })
const pay = (from, at, periodEnd) => advance(from, { kind: 'paid', at, periodEnd })
const cancel = (from, at) => advance(from, { kind: 'cancelled', at })

describe('retries', () => {
  it('run 1, 3 and 5 days after the first decline, and then the subscription fails', () => {
    const seen = []
    for (let standing = start; standing.nextChargeAt !== null; seen.push(standing)) {
      standing = decline(standing, standing.nextChargeAt)
    }
    expect(seen).toMatchObject([
      { state: 'past_due', retryCount: 1, nextChargeAt: day(1) },
      { state: 'past_due', retryCount: 2, nextChargeAt: day(3) },
      { state: 'past_due', retryCount: 3, nextChargeAt: day(5) },
      { state: 'failed', retryCount: 3, nextChargeAt: null },
    ])
  })

  it('stay a day apart after downtime', () => {
    const late = decline(decline(start, day(0)), day(10))
    expect(late).toMatchObject({ retryCount: 2, nextChargeAt: day(11) })
  })

  it('end with a success, which leaves the billing day where it was', () => {
    expect(pay(decline(start, day(0)), day(1), day(30))).toMatchObject({
      state: 'active',
      retryCount: 0,
      failureReason: null,
      nextChargeAt: day(30),
    })
  })

  it('are left as they were by a declined "Retry now"', () => {
    const pastDue = decline(start, day(0))
    expect(decline(pastDue, HOUR_MS, 'extraDeclined')).toEqual(pastDue)
  })
})

it('collects missed periods one a day', () => {
  expect(pay(start, day(30), day(7)).nextChargeAt).toBe(day(31))
})

it('extends access, and no more, when a charge succeeds after the cancellation', () => {
  expect(pay(cancel(start, 1), 2, day(30))).toMatchObject({
    state: 'cancelled',
    paidUntil: day(30),
    nextChargeAt: null,
  })
})

it('changes nothing on a second cancellation', () => {
  expect(cancel(cancel(start, 1), 2)).toEqual(cancel(start, 1))
})

it('has a next charge exactly while it is live, and never comes back to life', () => {
  const moves = {
    pay: (from, at) => pay(from, at, day(7 * (from.paidPeriods + 1))),
    decline,
    extra: (from, at) => decline(from, at, 'extraDeclined'),
    cancel,
  }
  const step = fc.tuple(fc.constantFrom(...Object.values(moves)), fc.nat(day(9)))
  const holds = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
    let [standing, now] = [start, 0]
    for (const [move, wait] of steps) {
      now += wait
      const next = move(standing, now)
      expect(next.nextChargeAt !== null).toBe(isLive(next.state))
      expect(isLive(next.state) && !isLive(standing.state)).toBe(false)
      expect(next.retryCount).toBeLessThanOrEqual(3)
      if (move !== moves.extra && isLive(next.state)) {
        expect(next.nextChargeAt).toBeGreaterThanOrEqual(now + day(1))
      }
      standing = next
    }
  })
  fc.assert(holds, { seed: 4 })
})

it('polls after a minute, then less often, but at least four times a day', () => {
  const minutes = []
  for (let at = 0; minutes.length < 12; minutes.push(at / MINUTE_MS)) at = pollTime(0, at)
  expect(minutes).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 872, 1232])
})

it('dates an answer at its attempt, unless it was learnt much later', () => {
  expect(answerTime(0, 16 * MINUTE_MS)).toBe(0)
  expect(answerTime(0, day(3))).toBe(day(3))
})
