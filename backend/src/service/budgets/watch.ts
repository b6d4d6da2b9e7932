import type { RecordKind } from '@dueday/api'
import { addDays, localDate, monthOf, monthRange, type CalendarMonth } from '@dueday/dates'
import {
  alertSlot,
  budgetAlerts,
  budgetFor,
  entriesIn,
  type Alert,
  type Budget,
} from '@dueday/domain'
import { claimWokenWatches, updateWatches, wakeWatches } from '../../repository/budget-watches'
import { findBudgetsOf } from '../../repository/budgets'
import type { Change } from '../../repository/changes'
import { findInSlots, findOccasions } from '../../repository/notifications'
import type { BudgetWatchRow } from '../../repository/tables/budgets'
import type { Context } from '../context'
import { transact, type Work } from '../work'
import { instantAt } from '../zones'
import { loadPersonalData } from './personal-data'

const MOST_USERS = 50
// Each user's bills are all read, so large accounts end a batch early and requests get their turn.
const MOST_BILLS = 1000

// The user's zone says which month it is.
const COUNTED_KINDS = new Set<RecordKind>(['budget', 'expense', 'split', 'subscription', 'user'])

type Watched = Awaited<ReturnType<typeof claimWokenWatches>>[number]

export async function followSpending({ db, now }: Work, changes: Change[]): Promise<void> {
  const userIds = changes.filter(({ kind }) => COUNTED_KINDS.has(kind)).map(({ userId }) => userId)
  if (userIds.length > 0) await wakeWatches(db, [...new Set(userIds)], now)
}

/** The alerts that the user's spending has earned, whether or not they have gone. */
async function lookAt(work: Work, user: Watched, budgets: Budget[]) {
  const today = localDate(work.now, user.timeZone)
  const earned: { month: CalendarMonth; alert: Alert }[] = []
  if (budgets.length === 0) return { user, today, earned, bills: 0 }

  const data = await loadPersonalData(work, user)
  // The month that has just ended is looked at once more, as its last day may have paid itself.
  for (const month of new Set([user.heldMonth ?? monthOf(today), monthOf(today)])) {
    const budget = budgetFor(budgets, month)
    const alerts = budget && budgetAlerts(budget, month, entriesIn(data, monthRange(month), today))
    for (const alert of alerts ?? []) earned.push({ month, alert })
  }
  return { user, today, earned, bills: data.expenses.length + data.splits.length }
}
type Look = Awaited<ReturnType<typeof lookAt>>

/** The keys that have been alerted, and the slots that are taken today. */
async function findAlerted({ db }: Work, looks: Look[]) {
  const wanted = looks.flatMap(({ user: { id: userId }, today: day, earned }) =>
    earned.map(({ alert }) => ({ userId, day, key: alert.key, slot: alertSlot(alert) })),
  )
  return {
    keys: new Set((await findOccasions(db, wanted)).map(({ userId, key }) => userId + key)),
    slots: new Set(
      (await findInSlots(db, wanted)).map(({ userId, day, slot }) => userId + day + slot),
    ),
  }
}

/** Raises the new alerts, one for each limit today. Any other waits for tomorrow. */
function raiseOrHold(
  work: Work,
  { user: { id, timeZone }, today, earned }: Look,
  alerted: Awaited<ReturnType<typeof findAlerted>>,
): BudgetWatchRow {
  let held: CalendarMonth | undefined
  for (const { month, alert } of earned) {
    if (alerted.keys.has(id + alert.key)) continue
    const slot = id + today + alertSlot(alert)
    if (alerted.slots.has(slot)) held ??= month
    else work.alert(id, alert)
    alerted.slots.add(slot)
  }
  const quietThrough = held ? today : monthRange(monthOf(today)).through
  const wakeAt = instantAt(addDays(quietThrough, 1), 0, timeZone)
  return { userId: id, wakeAt, heldMonth: held ?? monthOf(today) }
}

/** Holds the woken users' spending against their limits, and sets when to look again. */
export function checkBudgets(context: Context): Promise<number> {
  return transact(context, async (work) => {
    const woken = await claimWokenWatches(work.db, work.now, MOST_USERS)
    const budgets = await findBudgetsOf(work.db, ...woken.map(({ id }) => id))
    const looks: Look[] = []
    let bills = 0
    for (const user of woken) {
      const look = await lookAt(
        work,
        user,
        budgets.filter(({ ownerId }) => ownerId === user.id),
      )
      looks.push(look)
      bills += look.bills
      if (bills >= MOST_BILLS) break
    }

    const alerted = await findAlerted(work, looks)
    await updateWatches(
      work.db,
      looks.map((look) => raiseOrHold(work, look, alerted)),
    )
    return looks.length
  })
}
