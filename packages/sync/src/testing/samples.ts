import type { Notification, User } from '@dueday/api'
import { addMonths } from '@dueday/dates'
import { applyExpenseEdit, newExpense, type Expense, type ExpenseFields } from '@dueday/domain'

export const NOW = Date.parse('2027-01-15T08:00:00Z')

export const idOf = (n: number) => `00000000-0000-4000-8000-${n.toString(16).padStart(12, '0')}`

export const USER: User = {
  id: idOf(0xaaaaaa),
  email: 'owner@standin.test',
  emailVerified: true,
  hasPassword: true,
  displayName: 'Owner',
  mode: 'personal',
  defaultCurrency: 'USD',
  reminderHour: 9,
  timeZone: 'UTC',
  pushToken: null,
  deletionRequestedAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
}

export function billFields(fields: Partial<ExpenseFields> = {}): ExpenseFields {
  return {
    name: 'Rent',
    amountMinor: 120_000,
    currency: 'USD',
    cycle: 'monthly',
    customDays: null,
    startDate: '2027-01-31',
    trialEndDate: null,
    category: 'housing',
    reminderLeadDays: 3,
    status: 'active',
    autoPay: false,
    note: null,
    ...fields,
  }
}

export function bill(n: number, fields: Partial<ExpenseFields> = {}): Expense {
  return newExpense(idOf(n), billFields(fields), { at: NOW, on: '2027-01-15' })
}

export function withPayments(expense: Expense, months: number): Expense {
  let paid = expense
  for (let month = 0; month < months; month += 1) {
    const dueDate = addMonths('2027-01-31', month)
    const edit = { kind: 'mark' as const, dates: [{ dueDate, state: 'paid' as const }] }
    paid = applyExpenseEdit(paid.id, paid, edit, { at: Date.parse(dueDate), on: dueDate }) ?? paid
  }
  return paid
}

export function inboxAlert(n: number, fields: Partial<Notification> = {}): Notification {
  return {
    id: idOf(n),
    userId: USER.id,
    type: 'charge_failed',
    topic: 'subscription',
    refId: idOf(n),
    keys: [`charge_failed:${idOf(n)}`],
    message: 'unknown',
    params: {},
    sentAt: new Date(NOW).toISOString(),
    read: false,
    ...fields,
  }
}
