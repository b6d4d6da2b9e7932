import type { RecordKind } from '@dueday/api'
import { addDays, localDate, monthOf, monthRange, type CalendarMonth } from '@dueday/dates'
import { alertSlot, budgetAlerts, budgetFor, entriesIn, type Alert } from '@dueday/domain'
import {
  claimWokenWatches,
  findAlerted,
  updateWatch,
  wakeWatches,
} from '../../repository/budget-watches'
import { findBudgetsOf } from '../../repository/budgets'
import type { Change } from '../../repository/changes'
import type { BudgetWatchRow } from '../../repository/tables/budgets'
import type { Context } from '../context'
import { transact, type Work } from '../work'
import { instantAt } from '../zones'
import { loadPersonalData } from './personal-data'

// Each user's bills are all read, so a batch is small.
const BATCH_SIZE = 20

// The user's zone says which month it is.
const COUNTED_KINDS = new Set<RecordKind>(['budget', 'expense', 'split', 'subscription', 'user'])

type Watched = { id: string; timeZone: string; heldMonth: CalendarMonth | null }

export async function followSpending({ db, now }: Work, changes: Change[]): Promise<void> {
  const userIds = changes.filter(({ kind }) => COUNTED_KINDS.has(kind)).map(({ userId }) => userId)
  if (userIds.length > 0) await wakeWatches(db, [...new Set(userIds)], now)
}

/** Raises the new alerts, one for each limit today. Returns whether any must wait for tomorrow. */
async function raiseOrHold(work: Work, user: Watched, alerts: Alert[]): Promise<boolean> {
  if (alerts.length === 0) return false
  const keys = alerts.map(({ key }) => key)
  const alerted = await findAlerted(work.db, user.id, keys, localDate(work.now, user.timeZone))
  let held = false
  for (const alert of alerts.filter(({ key }) => !alerted.keys.has(key))) {
    if (alerted.slots.has(alertSlot(alert))) held = true
    else work.alert(user.id, alert)
    alerted.slots.add(alertSlot(alert))
  }
  return held
}

async function checkUser(work: Work, user: Watched): Promise<BudgetWatchRow> {
  const budgets = await findBudgetsOf(work.db, user.id)
  if (budgets.length === 0) return { userId: user.id, wakeAt: null, heldMonth: null }

  const data = await loadPersonalData(work, user)
  const today = localDate(work.now, user.timeZone)
  const thisMonth = monthOf(today)
  let heldMonth: CalendarMonth | null = null
  // The month that has just ended is looked at once more, as its last day may have paid itself.
  for (const month of new Set([user.heldMonth ?? thisMonth, thisMonth])) {
    const budget = budgetFor(budgets, month)
    if (!budget) continue
    const alerts = budgetAlerts(budget, month, entriesIn(data, monthRange(month), today))
    if (await raiseOrHold(work, user, alerts)) heldMonth ??= month
  }
  const quietThrough = heldMonth ? today : monthRange(thisMonth).through
  const wakeAt = instantAt(addDays(quietThrough, 1), 0, user.timeZone)
  return { userId: user.id, wakeAt, heldMonth: heldMonth ?? thisMonth }
}

/** Holds the woken users' spending against their limits, and sets when to look again. */
export function checkBudgets(context: Context): Promise<number> {
  return transact(context, async (work) => {
    const woken = await claimWokenWatches(work.db, work.now, BATCH_SIZE)
    for (const user of woken) await updateWatch(work.db, await checkUser(work, user))
    return woken.length
  })
}
