import type { CalendarDate } from '@dueday/dates'
import type { Money } from '@dueday/money'
import type { Cycle } from './cadence'
import { latestValue, type Terms } from './terms'

export const CATEGORIES = [
  'media',
  'software',
  'housing',
  'utilities',
  'insurance',
  'telecom',
  'fitness',
  'other',
] as const
export type Category = (typeof CATEGORIES)[number]

export const EXPENSE_STATUSES = ['active', 'trial', 'paused', 'cancelled'] as const
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number]

export const PAYMENT_STATES = ['due', 'paid', 'skipped'] as const
export type PaymentState = (typeof PAYMENT_STATES)[number]

export const MAX_EXPENSES = 2000
export const DEFAULT_LEAD_DAYS = 3

/** Fields with one value, the latest edit's. */
export interface ExpenseDetails {
  name: string
  category: Category
  reminderLeadDays: number
  note: string | null
}

/** Fields with a history. Those that only make sense together are one value. */
export interface DatedValues {
  price: Money
  cadence: { cycle: Cycle; customDays: number | null }
  startDate: CalendarDate
  trialEndDate: CalendarDate | null
  /** `trial` is never stored: it follows from `trialEndDate`. */
  status: Exclude<ExpenseStatus, 'trial'>
  autoPay: boolean
}

export type ExpenseTerms = { [Field in keyof DatedValues]: Terms<DatedValues[Field]> }

/** What a person last said about one due date. */
export interface Mark {
  state: PaymentState
  at: number
  /** The user's date when it took this state. */
  on: CalendarDate
  /** When it took this state, where saying so again has since raised `at`. */
  since?: number
  /** The price at that moment, which a settled date keeps. */
  price?: Money
}

/** An expense with its whole history. It is stored, merged and synced as one record. */
export interface Expense extends ExpenseDetails {
  id: string
  addedOn: CalendarDate
  stamps: Record<keyof ExpenseDetails, number>
  terms: ExpenseTerms
  marks: Record<CalendarDate, Mark>
  /** Amounts set for single due dates. */
  corrections: Record<CalendarDate, { at: number; price: Money }>
}

/** An expense as a form shows it. */
export interface ExpenseFields extends ExpenseDetails, Money {
  cycle: Cycle
  customDays: number | null
  startDate: CalendarDate
  trialEndDate: CalendarDate | null
  status: ExpenseStatus
  autoPay: boolean
}

export function currentFields(expense: Expense, today: CalendarDate): ExpenseFields {
  const { name, category, reminderLeadDays, note, terms } = expense
  const { amountMinor, currency } = latestValue(terms.price)
  const { cycle, customDays } = latestValue(terms.cadence)
  const trialEndDate = latestValue(terms.trialEndDate)
  const status = latestValue(terms.status)
  return {
    name,
    amountMinor,
    currency,
    cycle,
    customDays,
    startDate: latestValue(terms.startDate),
    trialEndDate,
    category,
    reminderLeadDays,
    status:
      status === 'active' && trialEndDate !== null && today <= trialEndDate ? 'trial' : status,
    autoPay: latestValue(terms.autoPay),
    note,
  }
}
