import type { CalendarDate } from '@dueday/dates'

interface SplitRow {
  id: string
  ownerId: string
  expenseId: string
  /** The whole `Split`. The other two tables are indexes into it, written with it. */
  record: string
}

/** A user who has, or had, a seat in a split. */
export interface SplitUserRow {
  splitId: string
  userId: string
  /** The day of the member's first reminder hour after the last change. */
  remindFrom: CalendarDate
  wakeAt: number | null
}

export interface SplitTables {
  splits: SplitRow
  splitUsers: SplitUserRow
  /** Invitations that reached no account: open ones wait for one, and any must go with its data. */
  splitInvitations: { splitId: string; email: string }
}
