import { monthOf, monthRange } from '@dueday/dates'
import { commitmentsOf, entriesIn } from '@dueday/domain'
import { remembered } from './remembered'

export const rememberedCommitments = remembered(commitmentsOf)

/** What falls due in today's month. */
export const monthEntries = remembered((data, today) =>
  entriesIn(data, monthRange(monthOf(today)), today),
)
