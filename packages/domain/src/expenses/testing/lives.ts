import { addDays } from '@dueday/dates'
import fc from 'fast-check'
import { CYCLES } from '../cadence'
import { dueDatesIn } from '../due-dates'
import { applyExpenseEdit, newExpense, type ExpenseEdit } from '../edits'
import { PAYMENT_STATES, type Expense, type ExpenseFields } from '../expense'
import { nextDue } from '../open-dates'

const RENT: ExpenseFields = {
  name: 'Rent',
  category: 'housing',
  reminderLeadDays: 3,
  note: null,
  amountMinor: 1000,
  currency: 'USD',
  cycle: 'monthly',
  customDays: null,
  startDate: '2027-06-01',
  trialEndDate: null,
  status: 'active',
  autoPay: false,
}

const stamp = (on: string) => ({ at: Date.parse(on), on })

export const added = (on: string, fields: Partial<ExpenseFields> = {}) =>
  newExpense('rent', { ...RENT, ...fields }, stamp(on))

export const edited = (bill: Expense, on: string, edit: ExpenseEdit) =>
  applyExpenseEdit('rent', bill, edit, stamp(on))!

export const changed = (bill: Expense, on: string, fields: Partial<ExpenseFields>) =>
  edited(bill, on, { kind: 'change', fields })

export const marked = (bill: Expense, on: string, dueDate: string, state: any = 'paid') =>
  edited(bill, on, { kind: 'mark', dates: [{ dueDate, state }] })

/** Every generated life falls within these dates. */
export const RANGE = { from: '2027-01-01', through: '2029-06-30' }
export const day = (offset: number) => addDays(RANGE.from, offset)
export const days = fc.nat(500).map(day)

export const terms = {
  cycle: fc.constantFrom(...CYCLES),
  customDays: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 4, max: 90 })),
  startDate: fc.oneof(days, fc.nat(100).map(day)),
  trialEndDate: fc.option(days, { freq: 2 }),
  amountMinor: fc.integer({ min: 1, max: 9999 }),
  autoPay: fc.boolean(),
  reminderLeadDays: fc.nat(30),
}

const statuses = fc.constantFrom('active', 'active', 'paused', 'cancelled')
export const changes = fc
  .record({ ...terms, status: statuses }, { requiredKeys: [] })
  .filter(({ cycle, customDays }) => cycle !== 'custom' || customDays !== undefined)

/** A word about any date near the day, where `settle` is one about the next that is open. */
const remarks = fc.record({
  offset: fc.integer({ min: -90, max: 40 }),
  said: fc.oneof(
    fc.record({ state: fc.constantFrom(...PAYMENT_STATES) }),
    fc.record({ amountMinor: terms.amountMinor }),
  ),
})
const steps = fc.tuple(
  fc.nat(30),
  fc.oneof(
    fc.record({ change: changes }),
    fc.record({ settle: fc.constantFrom('paid', 'skipped') }),
    fc.record({ remark: remarks }),
  ),
)

/** A bill after months of edits, payments, skips, corrections and second thoughts. */
export const lives = fc
  .tuple(fc.record(terms), fc.array(steps, { maxLength: 20, size: 'max' }))
  .map(([first, later]) => {
    let today = day(100)
    let bill = added(today, first)
    for (const [wait, step] of later) {
      today = addDays(today, wait)
      if ('change' in step) bill = changed(bill, today, step.change)
      else if ('settle' in step) {
        const next = nextDue(bill, today)?.date
        if (next && next <= RANGE.through) bill = marked(bill, today, next, step.settle)
      } else {
        const from = addDays(today, step.remark.offset)
        const dueDate = dueDatesIn(bill, { ...RANGE, from }, today)[0]?.date ?? from
        bill = edited(bill, today, { kind: 'mark', dates: [{ dueDate, ...step.remark.said }] })
      }
    }
    return { bill, today: addDays(today, 1) }
  })
