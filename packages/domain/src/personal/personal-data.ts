import type { CalendarDate, DateRange } from '@dueday/dates'
import type { AlertWindow, PlannedAlert } from '../alerts'
import {
  subscriptionAlerts,
  subscriptionCommitment,
  subscriptionEntries,
  type PayerSubscription,
} from '../billing'
import type { Commitment, Entry } from '../entries'
import {
  currentFields,
  dueDatesFrom,
  expenseAlerts,
  nextDue,
  valueOn,
  type DueDate,
  type Expense,
} from '../expenses'
import { ownShare, splitAlerts, splitCommitment, splitEntries, type SplitView } from '../splits'

/** All that one user pays, as their phone holds it. */
export interface PersonalData {
  userId: string
  timeZone: string
  expenses: Expense[]
  /** Both the splits of their own bills and those they take part in. */
  splits: SplitView[]
  subscriptions: PayerSubscription[]
}

function splitsByExpense({ splits, userId }: PersonalData): Map<string, SplitView> {
  return new Map(splits.filter((s) => s.ownerId === userId).map((s) => [s.expenseId, s]))
}

function expenseEntry(expense: Expense, due: DueDate, split: SplitView | undefined): Entry {
  const { date, amountMinor, currency, state } = due
  return {
    source: 'expense',
    refId: expense.id,
    name: expense.name,
    category: expense.category,
    amountMinor,
    currency,
    ownMinor: split ? ownShare(split, date, due) : amountMinor,
    automatic: valueOn(expense.terms.autoPay, date),
    date,
    state,
    isHistory: due.settledBy === 'history',
  }
}

function expenseCommitment(
  expense: Expense,
  today: CalendarDate,
  split: SplitView | undefined,
): Commitment {
  const fields = currentFields(expense, today)
  const next = nextDue(expense, today)
  return {
    source: 'expense',
    refId: expense.id,
    name: fields.name,
    category: fields.category,
    amountMinor: fields.amountMinor,
    currency: fields.currency,
    ownMinor: split ? ownShare(split, null, fields) : fields.amountMinor,
    automatic: fields.autoPay,
    cycle: fields.cycle,
    customDays: fields.customDays,
    status: fields.status,
    trialEndDate: fields.trialEndDate,
    next: next ? expenseEntry(expense, next, split) : null,
  }
}

/** Every due date in the range that counts as spending: paid or not, but not skipped. */
export function entriesIn(data: PersonalData, range: DateRange, today: CalendarDate): Entry[] {
  const splits = splitsByExpense(data)
  const own: Entry[] = []
  for (const expense of data.expenses) {
    const split = splits.get(expense.id)
    for (const due of dueDatesFrom(expense, range.from, today, range.through)) {
      own.push(expenseEntry(expense, due, split))
    }
  }
  return own
    .concat(
      data.splits.flatMap((split) => splitEntries(split, data.userId, range, today)),
      data.subscriptions.flatMap((s) => subscriptionEntries(s, range)),
    )
    .filter(({ state }) => state !== 'skipped')
}

export function commitmentsOf(data: PersonalData, today: CalendarDate): Commitment[] {
  const splits = splitsByExpense(data)
  return [
    ...data.expenses.map((expense) => expenseCommitment(expense, today, splits.get(expense.id))),
    ...data.splits.flatMap((split) => splitCommitment(split, data.userId, today) ?? []),
    ...data.subscriptions.flatMap((s) => subscriptionCommitment(s) ?? []),
  ]
}

/** The alerts that a phone can foresee, in no order. */
export function plannedAlerts(data: PersonalData, window: AlertWindow): PlannedAlert[] {
  return [
    ...data.expenses.flatMap((expense) => expenseAlerts(expense, window)),
    ...data.splits.flatMap((split) => splitAlerts(split, data.userId, window)),
    ...data.subscriptions.flatMap((s) => subscriptionAlerts(s, data.timeZone, window)),
  ]
}
