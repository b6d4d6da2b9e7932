import { describe, expect, it } from 'vitest'
import { balancesOf, lastPaidDates, owedToUser } from './balances'
import { ownShare } from './spending'
import { story } from './testing/story'
import { reopenLine, settleBalance } from './transfers'

const [FEB, MAR] = ['2027-02-01', '2027-03-01']

describe('a balance', () => {
  it('adds up unpaid shares from their due date on, whether or not the owner has paid', () => {
    const rent = story().equally('a', 'b')
    expect(rent.on('2027-01-31').balances()).toEqual({})
    expect(rent.on(MAR).pay('b', MAR).balances()).toEqual({ a: '6000 USD', b: '3000 USD' })
    expect(balancesOf(rent.split, MAR).get('a')?.lateSince).toBe(FEB)
    expect(lastPaidDates(rent.split)).toEqual(new Map([['b', MAR]]))
  })

  it('takes what was under- or overpaid when a date’s amount is corrected', () => {
    const power = story({ amountMinor: 10000 }).equally('a').on('2027-02-03').pay('a', FEB)
    expect(power.equally('a', 'b').correct(FEB, 14000).shares(FEB)).toEqual([7000, 7000])
    expect(power.balances()).toEqual({ a: '2000 USD' })
    expect(power.pay('a', FEB).balances()).toEqual({})
    expect(power.correct(FEB, 8000).balances()).toEqual({ a: '-3000 USD' })
    expect(owedToUser(power.split, 'owner', power.today)).toEqual([])
  })

  it('is not changed by paying twice, and is restored by undoing', () => {
    const rent = story().equally('a').on(FEB).pay('a', FEB)
    const paid = rent.split
    expect(rent.pay('a', FEB).split).toBe(paid)
    rent.split = reopenLine(paid, FEB, 1, ['paid'])
    expect([rent.split.transfers, rent.balances()]).toEqual([{}, { a: '4500 USD' }])
  })

  it.each([
    ['skipped', { kind: 'mark', dates: [{ dueDate: FEB, state: 'skipped' }] }],
    ['paused', { kind: 'change', fields: { status: 'paused' } }],
    ['moved', { kind: 'change', fields: { startDate: '2027-02-05' } }],
  ] as const)('gives back what was paid ahead for a date that is then %s', (_, edit) => {
    expect(
      story()
        .equally('a', 'b')
        .pay('a', FEB)
        .edit(edit as never)
        .balances(),
    ).toEqual({ a: '-3000 USD' })
  })

  it('keeps currencies apart, and settles one at a time', () => {
    const rent = story().equally('a').pay('a', FEB).change({ amountMinor: 8000, currency: 'KWD' })
    expect(rent.on(MAR).balances()).toEqual({ a: '8000 KWD, -4500 USD' })
    rent.split = settleBalance(rent.split, {
      person: 'a',
      currency: 'USD',
      kind: 'paid',
      today: MAR,
      at: 9,
    })
    expect(rent.balances()).toEqual({ a: '8000 KWD' })
  })

  it('puts a waived share on the owner, and never turns it into a credit', () => {
    const rent = story().equally('a').on(FEB).pay('a', FEB, 'waived')
    expect(ownShare(rent.split, FEB, { amountMinor: 9000, currency: 'USD' })).toBe(9000)
    expect(rent.correct(FEB, 5000).balances()).toEqual({})
  })

  it('counts a daily bill from 1970 only from the day it was split', () => {
    const daily = story({
      cycle: 'custom',
      customDays: 1,
      startDate: '1970-01-01',
      amountMinor: 200,
    })
    expect(daily.equally('a').on('2037-01-14').balances()).toEqual({ a: '365300 USD' })
  })
})
