import { describe, expect, it } from 'vitest'
import { endSplit, includableDate } from './changes'
import { erasePerson } from './seats'
import { story } from './testing/story'

const [JAN, FEB, MAR] = ['2027-01-01', '2027-02-01', '2027-03-01']

describe('changing who shares', () => {
  it('leaves a date alone once its day has ended, and not before', () => {
    expect(story().equally('a').on(FEB).equally('a', 'b').shares(FEB)).toEqual([3000, 3000, 3000])
    const later = story().equally('a').on('2027-02-02').equally('a', 'b')
    expect([later.shares(FEB), later.shares(MAR)]).toEqual([
      [4500, 4500],
      [3000, 3000, 3000],
    ])
  })

  it('leaves a coming date alone once a member or the owner has paid it', () => {
    const byMember = story().equally('a').pay('a', MAR).equally('a', 'b').equally('a', 'b', 'c')
    expect([byMember.shares(FEB)?.length, byMember.shares(MAR)]).toEqual([4, [4500, 4500]])
    const byOwner = story()
      .equally('a')
      .edit({ kind: 'mark', dates: [{ dueDate: FEB, state: 'paid' }] })
    expect(byOwner.equally('a', 'b').shares(FEB)).toEqual([4500, 4500])
  })

  it('counts an invited person from the coming date, or from the running one if asked', () => {
    const old = () => story({ startDate: '2020-01-01' })
    expect(old().invite('equal', { owner: 0, a: 0 }).shares(JAN)).toBeUndefined()
    const included = old().invite('equal', { owner: 0, a: 0 }, { running: true })
    expect(included.balances()).toEqual({ a: '4500 USD' })
    included.allAccept().pay('a', JAN).invite('equal', { owner: 0, a: 0, b: 0 }, { running: true })
    expect(included.balances()).toEqual({ a: '-1500 USD', b: '3000 USD' })
  })

  it('does not divide the running date again when someone who shared it has left', () => {
    const rent = story().equally('a', 'b').on('2027-02-10')
    expect(includableDate(rent.split, ['owner', 'a', 'b', 'c'], rent.today)).toBe(FEB)
    expect(includableDate(rent.split, ['owner', 'a', 'c'], rent.today)).toBeNull()
    expect(includableDate(rent.exit('b', 'left').split, ['owner', 'a', 'b'], rent.today)).toBeNull()
  })

  it('gives the past shares of someone who declines to the owner, and divides the coming ones', () => {
    const rent = story()
      .invite('equal', { owner: 0, a: 0, b: 0 })
      .on('2027-02-10')
      .exit('b', 'declined')
    expect([rent.shares(FEB), rent.shares(MAR)]).toEqual([
      [6000, 3000],
      [4500, 4500],
    ])
    expect(rent.equally('a', 'b').balances()).toEqual({ a: '3000 USD' })
  })

  it('keeps what a leaver owed, even if they decline a second invitation', () => {
    const rent = story().equally('a', 'b').on('2027-02-10').exit('b', 'left')
    expect(rent.shares(MAR)).toEqual([4500, 4500])
    rent.invite('equal', { owner: 0, a: 0, b: 0 }).exit('b', 'declined')
    expect(rent.balances().b).toBe('3000 USD')
  })

  it.each(['percent', 'fixed'] as const)('gives a leaver’s %s share to the owner', (method) => {
    const rent = story({ amountMinor: 10000 }).invite(method, { owner: 5000, a: 3000, b: 2000 })
    expect(rent.allAccept().exit('b', 'left').shares(FEB)).toEqual([7000, 3000])
  })

  it('ends without touching the past, and can begin again', () => {
    const rent = story().equally('a').on('2027-02-10')
    rent.split = endSplit(rent.split, rent.today)
    expect([rent.shares(FEB), rent.shares(MAR)]).toEqual([[4500, 4500], undefined])
    expect(rent.on('2027-03-10').equally('a').on('2027-04-01').balances()).toEqual({
      a: '9000 USD',
    })
  })

  it('keeps nothing that names someone who deleted their data', () => {
    const rent = story().equally('a', 'gone').pay('gone', FEB).on('2027-03-10')
    rent.split = erasePerson(rent.split, 'gone', rent.today)
    expect(JSON.stringify(rent.split)).not.toContain('gone')
    expect([rent.shares(FEB), rent.shares(MAR)]).toEqual([
      [3000, 3000, 3000],
      [6000, 3000],
    ])
  })
})
