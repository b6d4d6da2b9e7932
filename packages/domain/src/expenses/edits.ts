// Merging. Every field carries the stamp of its last edit, and an edit lands only where it is at
// least as new, so the edit made last wins whatever order they arrive in. The server runs these
// functions on its record; a phone runs them on its copy to show edits that are still queued.
import { FIRST_DATE, type CalendarDate } from '@dueday/dates'
import {
  currentFields,
  type DatedValues,
  type Expense,
  type ExpenseFields,
  type PaymentState,
} from './expense'
import { knownAt, valueOn, withTerm, type Stamp, type Terms } from './terms'

export interface DueDateEdit {
  dueDate: CalendarDate
  /** Left out to correct the amount alone. */
  state?: PaymentState
  amountMinor?: number
}

export type ExpenseEdit =
  | { kind: 'create'; fields: ExpenseFields }
  /** With `correction` the old values were a mistake, and the new ones hold for past dates too. */
  | { kind: 'change'; fields: Partial<ExpenseFields>; correction?: boolean }
  | { kind: 'mark'; dates: DueDateEdit[] }
  | { kind: 'delete' }

function datedValues(fields: ExpenseFields): DatedValues {
  const { amountMinor, currency, cycle, customDays, status } = fields
  return {
    price: { amountMinor, currency },
    cadence: { cycle, customDays: cycle === 'custom' ? customDays : null },
    startDate: fields.startDate,
    trialEndDate: fields.trialEndDate,
    status: status === 'trial' ? 'active' : status,
    autoPay: fields.autoPay,
  }
}

export function newExpense(id: string, fields: ExpenseFields, { at, on }: Stamp): Expense {
  const values = datedValues(fields)
  const always = <Value>(value: Value) => [{ from: FIRST_DATE, at, value }]
  return {
    id,
    addedOn: on,
    name: fields.name,
    category: fields.category,
    reminderLeadDays: fields.reminderLeadDays,
    note: fields.note,
    stamps: { name: at, category: at, reminderLeadDays: at, note: at },
    terms: {
      price: always(values.price),
      cadence: always(values.cadence),
      startDate: always(values.startDate),
      trialEndDate: always(values.trialEndDate),
      status: always(values.status),
      autoPay: always(values.autoPay),
    },
    marks: {},
    corrections: {},
  }
}

/**
 * Adds the other half of each pair that merges as one. A phone does this before it queues a change,
 * so that its amount never meets a currency chosen elsewhere.
 */
export function withPairedFields(
  expense: Expense,
  changes: Partial<ExpenseFields>,
): Partial<ExpenseFields> {
  const current = currentFields(expense, expense.addedOn)
  const { amountMinor = current.amountMinor, currency = current.currency } = changes
  const { cycle = current.cycle, customDays = current.customDays } = changes
  return {
    ...changes,
    ...((changes.amountMinor ?? changes.currency) !== undefined && { amountMinor, currency }),
    ...((changes.cycle ?? changes.customDays) !== undefined && { cycle, customDays }),
  }
}

function changeFields(
  expense: Expense,
  fields: Partial<ExpenseFields>,
  { at, on }: Stamp,
  correction: boolean,
): Expense {
  const { terms } = expense
  // Half a price that arrives late goes with the other half of its own time.
  const seen = { ...expense, terms: { ...terms, price: knownAt(terms.price, at) } }
  const changes = withPairedFields(seen, fields)
  const values = datedValues({ ...currentFields(expense, on), ...changes })
  const from = correction ? FIRST_DATE : on
  const dated = <Value>(before: Terms<Value>, value: Value, given: unknown) =>
    given === undefined ? before : withTerm(before, { from, at, value })

  const changed: Expense = {
    ...expense,
    stamps: { ...expense.stamps },
    terms: {
      price: dated(terms.price, values.price, changes.amountMinor),
      cadence: dated(terms.cadence, values.cadence, changes.cycle),
      startDate: dated(terms.startDate, values.startDate, changes.startDate),
      trialEndDate: dated(terms.trialEndDate, values.trialEndDate, changes.trialEndDate),
      status: dated(terms.status, values.status, changes.status),
      autoPay: dated(terms.autoPay, values.autoPay, changes.autoPay),
    },
  }
  for (const field of ['name', 'category', 'reminderLeadDays', 'note'] as const) {
    if (changes[field] === undefined || at < expense.stamps[field]) continue
    Object.assign(changed, { [field]: changes[field] })
    changed.stamps[field] = at
  }
  return changed
}

function markDates(expense: Expense, dates: DueDateEdit[], { at, on }: Stamp): Expense {
  const marks = { ...expense.marks }
  const corrections = { ...expense.corrections }
  const pricesKnownThen = knownAt(expense.terms.price, at)

  for (const { dueDate, state, amountMinor } of dates) {
    const price = valueOn(pricesKnownThen, dueDate)
    const mark = marks[dueDate]
    const corrected = corrections[dueDate]
    if (amountMinor !== undefined && at >= (corrected?.at ?? 0)) {
      const { currency } = corrected?.price ?? mark?.price ?? price
      corrections[dueDate] = { at, price: { amountMinor, currency } }
    }
    if (state === undefined || at < (mark?.at ?? 0)) continue
    if (state === 'due') marks[dueDate] = { state, at, on }
    else if (state === mark?.state) marks[dueDate] = { ...mark, at, since: mark.since ?? mark.at }
    else marks[dueDate] = { state, at, on, price }
  }
  return { ...expense, marks, corrections }
}

/** `null` is an expense that does not exist. Creating one that does changes nothing. */
export function applyExpenseEdit(
  id: string,
  expense: Expense | null,
  edit: ExpenseEdit,
  stamp: Stamp,
): Expense | null {
  if (edit.kind === 'create') return expense ?? newExpense(id, edit.fields, stamp)
  if (edit.kind === 'delete' || !expense) return null
  if (edit.kind === 'mark') return markDates(expense, edit.dates, stamp)
  return changeFields(expense, edit.fields, stamp, edit.correction ?? false)
}
