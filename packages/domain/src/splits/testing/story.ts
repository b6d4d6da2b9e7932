import { applyExpenseEdit, newExpense, type ExpenseEdit, type ExpenseFields } from '../../expenses'
import { balancesOf } from '../balances'
import { arrange, includableDate, newSplit } from '../changes'
import { followExpense } from '../follow'
import { periodOn } from '../periods'
import { accept, vacate } from '../seats'
import { isSeated, type Split, type SplitMethod } from '../split'
import { settleLine } from '../transfers'

const account = (role: string) => ({ id: role, email: role, displayName: role })

const RENT: ExpenseFields = {
  name: 'Rent',
  amountMinor: 9000,
  currency: 'USD',
  cycle: 'monthly',
  customDays: null,
  startDate: '2027-02-01',
  trialEndDate: null,
  category: 'housing',
  reminderLeadDays: 3,
  status: 'active',
  autoPay: false,
  note: 'Door code 4711',
}

/** A bill of 90.00 on the 1st, split on 15 January 2027. People go by their roles. */
export function story(fields: Partial<ExpenseFields> = {}) {
  let at = 0
  let expense = newExpense('bill', { ...RENT, ...fields }, { at, on: '2027-01-15' })
  const seatOf = (role: string) => it.split.seats.filter(({ email }) => email === role).at(-1)!

  const it = {
    today: '2027-01-15',
    split: newSplit('split', expense, account('owner'), 'UTC') as Split,
    on(date: string) {
      it.today = date
      return it
    },
    invite(method: SplitMethod, weights: Record<string, number>, { running = false } = {}) {
      const members = Object.entries(weights).map(([email, weight]) => ({ email, weight }))
      const include = running ? includableDate(it.split, Object.keys(weights), it.today) : null
      it.split = arrange(
        it.split,
        { method, members },
        { today: it.today, include, newToken: () => 'secret' },
      )
      return it
    },
    allAccept() {
      for (const { id, email } of it.split.seats.filter(isSeated))
        it.split = accept(it.split, id, account(email))
      return it
    },
    equally: (...roles: string[]) =>
      it
        .invite('equal', Object.fromEntries(['owner', ...roles].map((role) => [role, 0])))
        .allAccept(),
    exit(role: string, state: Parameters<typeof vacate>[2]) {
      it.split = vacate(it.split, seatOf(role).id, state, it.today)
      return it
    },
    edit(edit: ExpenseEdit, on = it.today) {
      const edited = applyExpenseEdit('bill', expense, edit, { at: (at += 1), on })
      it.split = followExpense(it.split, edited, it.today)
      expense = edited ?? expense
      return it
    },
    change: (changes: Partial<ExpenseFields>) => it.edit({ kind: 'change', fields: changes }),
    correct: (dueDate: string, amountMinor: number) =>
      it.edit({ kind: 'mark', dates: [{ dueDate, amountMinor }] }),
    pay(role: string, date: string, kind: 'paid' | 'waived' = 'paid') {
      const period = periodOn(it.split, date, it.today)!
      const line = period.lines.find(({ seat }) => seat === seatOf(role).id)!
      it.split = settleLine(it.split, period, line, kind, (at += 1))
      return it
    },
    shares: (date: string) =>
      periodOn(it.split, date, it.today)?.lines.map((line) => line.shareMinor),
    balances: () =>
      Object.fromEntries(
        [...balancesOf(it.split, it.today).values()].map(({ person, amounts }) => [
          person.email,
          amounts.map(({ amountMinor, currency }) => `${amountMinor} ${currency}`).join(', '),
        ]),
      ),
  }
  return it
}
