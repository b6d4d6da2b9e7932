import type { RecordKind, SyncedRecords } from '@dueday/api'
import type { Expense } from '@dueday/domain'
import type { Change } from '../repository/changes'
import type { UserRow } from '../repository/tables/accounts'
import type { Context } from './context'
import type { Work } from './work'

/** How one part of the product hears of another's writes, inside the same transaction. */
export interface Hooks {
  /** After an edit or a mark is stored, with the owner and the expense locked. */
  expenseChanged?(work: Work, owner: UserRow, before: Expense, after: Expense): Promise<void>
  /** Before the expense's row goes. */
  expenseDeleting?(work: Work, owner: UserRow, expense: Expense): Promise<void>
  profileChanged?(work: Work, before: UserRow, after: UserRow): Promise<void>
  addressVerified?(work: Work, user: UserRow): Promise<void>
  /** Once for a transaction, with all that it passed to `work.changed`. */
  recordsChanged?(work: Work, changes: Change[]): Promise<void>
  /** Removes what the feature holds of a user who has asked for deletion. */
  erase?(work: Work, user: UserRow): Promise<void>
}

/** Loads records for a user's phone. An id that is not returned is removed from the phone. */
export type Feeds = {
  [Kind in RecordKind]?: (
    context: Context,
    user: UserRow,
    ids: string[],
  ) => Promise<SyncedRecords[Kind][]>
}
