import type { PersonalData } from '@dueday/domain'
import { findExpensesOf } from '../../repository/expenses'
import type { UserRow } from '../../repository/tables/accounts'
import { loadSubscriptions } from '../billing/queries'
import { loadSplitViews } from '../splits/views'
import type { Work } from '../work'

/** What the user's phone holds, so that both add up a month alike. */
export async function loadPersonalData(
  source: Pick<Work, 'context' | 'db'>,
  { id, timeZone }: Pick<UserRow, 'id' | 'timeZone'>,
): Promise<PersonalData> {
  return {
    userId: id,
    timeZone,
    expenses: (await findExpensesOf(source.db, id)).map(({ expense }) => expense),
    splits: await loadSplitViews(source, id),
    subscriptions: await loadSubscriptions(source.db, id),
  }
}
