import { accept, arrange, newExpense, newSplit, reach, viewFor } from '@dueday/domain'
import { overviewOf } from './overview'

const account = (id: string) => ({ id, email: id, displayName: id })
const today = '2027-01-01'

/** `owner`'s monthly bill, halved with `member`, as the user sees it. */
function halved(
  owner: string,
  member: string,
  amountMinor: number,
  currency: string,
  answer = accept,
) {
  const fields = {
    name: currency,
    amountMinor,
    currency,
    cycle: 'monthly',
    startDate: today,
    status: 'active',
  }
  const expense = newExpense('bill', fields as never, { at: 0, on: today })
  const members = [owner, member].map((email) => ({ email, weight: 0 }))
  const empty = newSplit(owner + currency, expense, account(owner), 'UTC')
  const split = arrange(
    empty,
    { method: 'equal', members },
    { today, include: null, newToken: String },
  )
  return viewFor(answer(split, 1, account(member)), 'user', {
    linkFor: String,
    mailsInvitations: true,
  })!
}

it('nets what two people owe each other over all bills, for each currency', () => {
  const views = [
    halved('user', 'friend', 10000, 'USD'),
    halved('friend', 'user', 3000, 'USD'),
    halved('friend', 'user', 800, 'JPY'),
    halved('other', 'user', 500, 'EUR', reach),
  ]
  const { dealings, invitations, owedToUser } = overviewOf(views, 'user', Date.parse(today))
  expect(dealings.map(({ amounts }) => amounts)).toEqual([
    [
      { amountMinor: -400, currency: 'JPY' },
      { amountMinor: 3500, currency: 'USD' },
    ],
  ])
  expect(owedToUser).toEqual([{ amountMinor: 5000, currency: 'USD' }])
  expect(invitations).toEqual([views[3]])
})
