import type { RecordKind } from '@dueday/api'
import type { CalendarDate } from '@dueday/dates'
import type { ExpenseFields, ExpenseStatus } from '@dueday/domain'
import type { Generated } from 'kysely'

/** The columns that time changes. They are derived, and stored so that lists and jobs are cheap. */
export interface ExpenseOutlook {
  status: ExpenseStatus
  nextDueDate: CalendarDate | null
  /** The day of the first reminder hour after the last edit. */
  remindFrom: CalendarDate
  /** When an alert is next due, or the status or next due date moves by itself. */
  wakeAt: number | null
}

interface ExpenseTable extends Omit<ExpenseFields, 'autoPay'>, ExpenseOutlook {
  id: string
  ownerId: string
  autoPay: number
  attachmentIds: Generated<string>
  /** The terms, stamps and marks, from which the price and schedule columns are copied. */
  history: string
}

/** The latest change of a record that a user's phones keep. With no such record it is a tombstone. */
export interface ChangeRow {
  userId: string
  kind: RecordKind
  recordId: string
  counter: number
}

export interface ExpenseTables {
  expenses: ExpenseTable
  changes: ChangeRow
  changeCounters: { userId: string; counter: number }
  appliedEdits: { userId: string; editId: string }
}
