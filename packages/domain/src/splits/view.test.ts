import { describe, expect, it } from 'vitest'
import { balancesOf } from './balances'
import { story } from './testing/story'
import { viewFor } from './view'

const inviting = {
  linkFor: (id: string, token: string) => `${id}/${token}`,
  mailsInvitations: true,
}

describe('a view', () => {
  it('carries no note, and a link for the owner alone', () => {
    const { split } = story().equally('a').invite('equal', { owner: 0, a: 0, b: 0 })
    expect(JSON.stringify(viewFor(split, 'a', inviting))).not.toMatch(/secret|Door code/)
    expect(viewFor(split, 'owner', inviting)?.seats[2]?.inviteUrl).toBe('split/secret')
    expect(viewFor(split, 'stranger', inviting)).toBeNull()
  })

  it('shows a leaver their own balance, and nothing that happened since', () => {
    const rent = story().equally('a', 'stayer').on('2027-02-10').exit('a', 'left')
    rent
      .on('2027-02-20')
      .change({ amountMinor: 77777 })
      .equally('stayer', 'newcomer')
      .on('2027-05-01')
    const view = viewFor(rent.split, 'a', inviting)!
    expect(JSON.stringify(view)).not.toMatch(/77777|newcomer|stayer/)
    expect([...balancesOf(view, rent.today)]).toMatchObject([
      ['a', { amounts: [{ amountMinor: 3000 }] }],
    ])
  })

  it('shows a leaver the credit left on a later invitation that they declined', () => {
    const rent = story().equally('a').exit('a', 'left').equally('a').pay('a', '2027-02-01')
    rent.exit('a', 'declined').correct('2027-02-01', 8000)
    const { amounts } = balancesOf(viewFor(rent.split, 'a', inviting)!, rent.today).get('a')!
    expect(amounts).toEqual([{ amountMinor: -500, currency: 'USD' }])
  })
})
