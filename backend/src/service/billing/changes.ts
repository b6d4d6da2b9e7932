import { isLive } from '@dueday/domain'
import {
  insertAttempts,
  updateAttempts,
  type AttemptAnswer,
} from '../../repository/billing/attempts'
import { insertSettlements } from '../../repository/billing/settlements'
import { updateSubscriptions, type Revision } from '../../repository/billing/subscription-updates'
import { insertSubscription, type SubscriptionRecord } from '../../repository/billing/subscriptions'
import type {
  AttemptRow,
  SettlementRow,
  SubscriptionRow,
  TotalRow,
} from '../../repository/tables/billing'
import type { Context } from '../context'
import { type Work, transact } from '../work'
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

const NO_RETRY_WORK = { retryReminderAt: null, newCardAt: null }

/** For a subscription that has ended. */
export const NO_COMING_WORK = { ...NO_RETRY_WORK, remindAt: null }

/** Drops the work that the new state no longer calls for. */
function changed(before: SubscriptionRecord, fields: Partial<SubscriptionRow>): SubscriptionRecord {
  const after = { ...before, ...fields }
  if (after.state !== 'past_due') {
    Object.assign(after, isLive(after.state) ? NO_RETRY_WORK : NO_COMING_WORK)
  }
  after.dueAt = nextWorkAt(after)
  return after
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
  private readonly revisions = new Map<string, Revision>()

  constructor(readonly work: Work) {}

  async insert(row: SubscriptionRow): Promise<SubscriptionRecord> {
    const added = await insertSubscription(this.work.db, row)
    this.totals.push(...contributions(added, 1))
    this.show(added)
    return added
  }

  update(before: SubscriptionRecord, fields: Partial<SubscriptionRow>): SubscriptionRecord {
    const after = changed(before, fields)
    if (after.state !== before.state) {
      this.totals.push(...contributions(before, -1), ...contributions(after, 1))
    }
    const stored = this.revisions.get(after.id)?.before ?? before
    this.revisions.set(after.id, { before: stored, after })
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
    await updateSubscriptions(db, this.revisions.values())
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
