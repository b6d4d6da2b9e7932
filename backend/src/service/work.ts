import type { RecordKind } from '@dueday/api'
import type { Alert } from '@dueday/domain'
import type { Mail } from '../gateways/mailer'
import { recordChanges, type Change } from '../repository/changes'
import type { Db } from '../repository/database/database'
import { insertDeliveries } from '../repository/outbox'
import type { OutboxRow } from '../repository/tables/alerts'
import { mailDelivery } from './alerts/deliveries'
import { raiseAlerts, type RaisedAlert } from './alerts/raise'
import type { Context } from './context'

/** One transaction. What it announces is written in bulk just before the commit, or not at all. */
export interface Work {
  context: Context
  /** Use this and never `context.db`, which would wait for this very transaction on SQLite. */
  db: Db
  now: number
  /** Tells the user's phones that a record is new, changed or gone. */
  changed(userId: string, kind: RecordKind, recordId: string): void
  /** Goes to the inbox and to push, once for its key and once a day for its item. */
  alert(userId: string, alert: Alert, options?: { mail: boolean }): void
  mail(mail: Mail, expiresAt?: number): void
}

/** Locks are taken in this order: the user, the expense, what hangs on it, the change counters. */
export function transact<Result>(
  context: Context,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  return context.transaction(async (db) => {
    const now = context.clock.now()
    const changes = new Map<string, Change>()
    const alerts: RaisedAlert[] = []
    const mails: OutboxRow[] = []
    const work: Work = {
      context,
      db,
      now,
      changed: (userId, kind, recordId) =>
        changes.set(`${userId}${kind}${recordId}`, { userId, kind, recordId }),
      alert: (userId, alert, options) => alerts.push({ userId, alert, mail: options?.mail }),
      mail: (mail, expiresAt) => mails.push(mailDelivery(mail, now, expiresAt)),
    }

    const result = await run(work)
    if (changes.size > 0) {
      const changed = [...changes.values()]
      for (const hooks of context.hooks) await hooks.recordsChanged?.(work, changed)
    }
    const pushes = await raiseAlerts(work, alerts)
    await insertDeliveries(db, [...mails, ...pushes])
    await recordChanges(db, [...changes.values()])
    return result
  })
}
