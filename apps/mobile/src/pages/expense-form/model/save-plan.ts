import { addDays, monthOf, monthRange, type CalendarDate } from '@dueday/dates'
import {
  applyExpenseEdit,
  dueDatesIn,
  newExpense,
  type DueDate,
  type DueDateEdit,
  type Expense,
} from '@dueday/domain'
import type { FormFields } from './form-schema'

/** The record that the form edits, and its fields as the form last saw them. */
export interface Original {
  expense: Expense
  fields: FormFields
}

export interface SavePlan {
  /** Only what the user changed, so that an edit made elsewhere meanwhile survives. */
  changes: Partial<FormFields>
  /** An edit on the day of adding mends a typo, so it holds for past dates too. */
  correction: boolean
  /** The date earlier this month that the form asks about, with the answer applied. */
  earlier: DueDate | undefined
  marks: DueDateEdit[]
  /** The record as saving would leave it. */
  draft: Expense
}

function changedFields(before: FormFields, after: FormFields): Partial<FormFields> {
  const entries = Object.entries(after)
  return Object.fromEntries(
    entries.filter(([key, value]) => value !== before[key as keyof FormFields]),
  )
}

function earlierDate(draft: Expense, today: CalendarDate): DueDate | undefined {
  if (draft.addedOn !== today) return undefined
  const range = { from: monthRange(monthOf(today)).from, through: addDays(today, -1) }
  const latest = dueDatesIn(draft, range, today).at(-1)
  return latest?.state === 'skipped' ? undefined : latest
}

export function planSave(
  original: Original | undefined,
  fields: FormFields,
  earlierPaid: boolean | null,
  today: CalendarDate,
): SavePlan {
  const stamp = { at: Number.MAX_SAFE_INTEGER, on: today }
  const changes = original ? changedFields(original.fields, fields) : {}
  const base = original?.expense ?? newExpense('', { ...fields, status: 'active' }, stamp)
  const correction = base.addedOn === today
  const changed =
    applyExpenseEdit(base.id, base, { kind: 'change', fields: changes, correction }, stamp) ?? base

  const asked = earlierDate(changed, today)
  const state = earlierPaid ? 'paid' : 'due'
  const marks: DueDateEdit[] =
    asked && earlierPaid !== null && asked.state !== state ? [{ dueDate: asked.date, state }] : []
  const draft = applyExpenseEdit(base.id, changed, { kind: 'mark', dates: marks }, stamp) ?? changed
  return { changes, correction, earlier: earlierDate(draft, today), marks, draft }
}
