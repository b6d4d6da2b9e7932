import type { CalendarDate } from '@dueday/dates'
import type { Money } from '@dueday/money'
import type { Cadence, Category, ExpenseStatus, PaymentState } from './expenses'

/** Something that a user pays: their own bill, a share of another's, or a provider's plan. */
interface Payable extends Money {
  source: 'expense' | 'share' | 'subscription'
  /** The id of the expense, the split or the subscription. */
  refId: string
  name: string
  category: Category
  /** `amountMinor` less what others owe of it. Budgets and charts count this. */
  ownMinor: number
  /** It is paid without the user doing anything. */
  automatic: boolean
}

/** One due date of a payable. */
export interface Entry extends Payable {
  date: CalendarDate
  state: PaymentState
  /** It fell before the bill was added, so it shows as paid but no payment was recorded. */
  isHistory?: boolean
}

/** A payable as it stands today, at its current price. */
export interface Commitment extends Payable, Cadence {
  status: ExpenseStatus
  trialEndDate: CalendarDate | null
  /** The earliest open date, overdue or not. */
  next: Entry | null
}
