import type { Context } from '../context'
import { type Work, transact } from '../work'
import { isLive } from '@dueday/domain'
import {
  insertAttempts,
  insertSettlements,
  updateAttempts,
  type AttemptAnswer,
} from '../../repository/billing/attempts'
import {
  insertSubscription,
  updateSubscriptions,
  type SubscriptionRecord,
} from '../../repository/billing/subscriptions'
import type {
  AttemptRow,
  SettlementRow,
  SubscriptionRow,
  TotalRow,
} from '../../repository/tables/billing'
import { changeTotals, contributions } from './totals'

/** Sends a subscription to its payer's phones. */
export function showToPayer(
  work: Work,
  { id, payerUserId }: Pick<SubscriptionRow, 'id' | 'payerUserId'>,
) {
  if (payerUserId) work.changed(payerUserId, 'subscription', id)
}

function nextWorkAt(subscription: SubscriptionRow): number | null {
  const { pendingAttemptId, nextChargeAt, newCardAt } = subscription
  const times = [
    subscription.gatewayAt,
    subscription.remindAt,
    subscription.retryReminderAt,
    ...(pendingAttemptId ? [] : [nextChargeAt, newCardAt]),
  ].filter((time) => time !== null)
  return times.length > 0 ? Math.min(...times) : null
}

/** Drops the work that a subscription's state no longer calls for. */
function withoutStaleWork(subscription: SubscriptionRecord): SubscriptionRecord {
  const tidy = { ...subscription }
  if (tidy.state !== 'past_due') Object.assign(tidy, { retryReminderAt: null, newCardAt: null })
  if (!isLive(tidy.state)) tidy.remindAt = null
  tidy.dueAt = nextWorkAt(tidy)
  return tidy
}

/**
 * Gathers what a transaction does to any number of locked subscriptions, and writes it with one
 * statement a table. Every change goes through here, which keeps `dueAt` and the totals true.
 */
export class BillingChanges {
  readonly newAttempts: AttemptRow[] = []
  readonly answeredAttempts: AttemptAnswer[] = []
  readonly settlements: SettlementRow[] = []
  readonly totals: TotalRow[] = []
  private readonly subscriptions = new Map<string, SubscriptionRecord>()
  private readonly columns = new Set<keyof SubscriptionRow>()

  constructor(readonly work: Work) {}

  async insert(row: SubscriptionRow): Promise<SubscriptionRecord> {
    const added = await insertSubscription(this.work.db, row)
    this.totals.push(...contributions(added, 1))
    this.show(added)
    return added
  }

  update(before: SubscriptionRecord, fields: Partial<SubscriptionRow>): SubscriptionRecord {
    const after = withoutStaleWork({ ...before, ...fields })
    if (after.state !== before.state) {
      this.totals.push(...contributions(before, -1), ...contributions(after, 1))
    }
    for (const column of Object.keys(after) as (keyof SubscriptionRow)[]) {
      if (after[column] === before[column]) continue
      this.columns.add(column)
      this.subscriptions.set(after.id, after)
    }
    return after
  }

  show(subscription: SubscriptionRow): void {
    showToPayer(this.work, subscription)
  }

  async save(): Promise<void> {
    const { db } = this.work
    await updateAttempts(db, this.answeredAttempts)
    await insertAttempts(db, this.newAttempts)
    await insertSettlements(db, this.settlements)
    await updateSubscriptions(db, [...this.subscriptions.values()], [...this.columns])
    await changeTotals(db, this.totals)
  }
}

type Change<Result> = (changes: BillingChanges) => Result | Promise<Result>

export async function changesIn<Result>(work: Work, change: Change<Result>): Promise<Result> {
  const changes = new BillingChanges(work)
  const result = await change(changes)
  await changes.save()
  return result
}

/** In a transaction of its own. */
export function withChanges<Result>(context: Context, change: Change<Result>): Promise<Result> {
  return transact(context, (work) => changesIn(work, change))
}
