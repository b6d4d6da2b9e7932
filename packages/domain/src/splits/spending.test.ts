import { describe, expect, it } from 'vitest'
import { splitAlerts } from './share-alerts'
import { splitCommitment, splitEntries } from './spending'
import { story } from './testing/story'

const [FEB, MAR] = ['2027-02-01', '2027-03-01']
const SPRING = { from: FEB, through: '2027-03-31' }
const WINDOW = { today: '2027-01-15', remindFrom: '2027-01-15', until: '2027-02-28' }

describe('a member’s side', () => {
  it('counts only once accepted, and never for the owner', () => {
    const { split, today } = story().invite('equal', { owner: 0, a: 0 })
    for (const user of ['a', 'owner']) {
      expect(splitEntries(split, user, SPRING, today)).toEqual([])
      expect(splitCommitment(split, user, today)).toBeNull()
      expect(splitAlerts(split, user, WINDOW)).toEqual([])
    }
  })

  it('shows a share that grew as its paid part and its open part', () => {
    const { split, today } = story().equally('a').pay('a', FEB).correct(FEB, 10000)
    const entries = splitEntries(split, 'a', SPRING, today)
    expect(entries.map(({ date, amountMinor, state }) => [date, amountMinor, state])).toEqual([
      [FEB, 4500, 'paid'],
      [FEB, 500, 'due'],
      [MAR, 4500, 'due'],
    ])
  })

  it('reminds of each unpaid share, by the bill’s lead days', () => {
    const rent = story().equally('a')
    expect(splitAlerts(rent.split, 'a', WINDOW).map(({ day }) => day)).toEqual([
      '2027-01-29',
      '2027-02-26',
    ])
    expect(splitAlerts(rent.pay('a', FEB).split, 'a', WINDOW)).toMatchObject([
      { key: `due_soon:split:${MAR}` },
    ])
    expect(splitAlerts(rent.exit('a', 'left').split, 'a', WINDOW)).toEqual([])
  })

  it('stays on a leaver’s list until their debt is paid', () => {
    const rent = story().equally('a').on('2027-02-10').exit('a', 'left').on('2027-06-01')
    expect(splitCommitment(rent.split, 'a', rent.today)).toMatchObject({
      status: 'cancelled',
      next: { date: FEB },
    })
    expect(splitCommitment(rent.pay('a', FEB).split, 'a', rent.today)).toBeNull()
  })

  it('keeps only what was paid once the bill is deleted', () => {
    const { split, today } = story()
      .equally('a')
      .pay('a', FEB)
      .on('2027-03-10')
      .edit({ kind: 'delete' })
    expect(splitEntries(split, 'a', SPRING, today)).toMatchObject([{ date: FEB, state: 'paid' }])
    expect(splitCommitment(split, 'a', today)).toBeNull()
  })
})

it('does not call a share overdue that was paid before its date moved', () => {
  const rent = story()
    .equally('first')
    .pay('first', '2027-02-01')
    .change({ startDate: '2027-02-05' })
  const nextOn = (today) => splitCommitment(rent.split, 'first', today).next.date
  expect(rent.on('2027-02-10').balances()).toEqual({})
  expect(nextOn('2027-02-10')).toBe('2027-03-05')
})
