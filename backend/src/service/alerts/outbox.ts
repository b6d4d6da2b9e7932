import { HOUR_MS, MINUTE_MS } from '@dueday/dates'
import pMap from 'p-map'
import { inGroups } from '../../in-groups'
import { claimDeliveries, deleteDeliveries, postponeDeliveries } from '../../repository/outbox'
import type { OutboxRow } from '../../repository/tables/alerts'
import type { Context } from '../context'
import { logFailure } from '../health'
import { noteOutage, noteWorking } from '../outages'
import { withinTime } from '../within-time'

const BATCH_SIZE = 500
const CONCURRENCY = { mail: 8, push: 64 }
// Below the first retry's delay, so that no other worker takes a delivery that is still under way.
const BATCH_TIME_MS = 25_000
const SEND_TIMEOUT_MS = 25_000

const retryDelay = (tries: number) => Math.min(MINUTE_MS * 2 ** tries, HOUR_MS)

function send({ mailer, push }: Context, { id, channel, recipient, payload }: OutboxRow) {
  return channel === 'mail'
    ? mailer.send(JSON.parse(payload), id)
    : push.send(recipient, JSON.parse(payload))
}

/** Each delivery's retry is booked before it is tried, so a failure and a crash are the same case. */
function claimBatch(context: Context, channel: OutboxRow['channel'], now: number) {
  return context.transaction(async (db) => {
    const rows = await claimDeliveries(db, channel, now, BATCH_SIZE)
    const retries = rows.map(({ id, tries, expiresAt }) => ({
      id,
      tries: tries + 1,
      nextAt: Math.min(now + retryDelay(tries), expiresAt),
    }))
    await postponeDeliveries(db, retries)
    return rows
  })
}

/** Sends one batch. A delivery's row, and with it the text, goes once it is sent or has expired. */
export async function deliverBatch(context: Context, channel: OutboxRow['channel']) {
  const now = context.clock.now()
  const batch = await claimBatch(context, channel, now)
  // Without delay, so that a crash repeats few. A row that stays behind is only sent again.
  const erase = inGroups((ids: string[]) =>
    context
      .transaction((db) => deleteDeliveries(db, ids))
      .catch((error: unknown) => logFailure(context, error, 'Sent deliveries were not erased')),
  )
  const erased: Promise<unknown>[] = []
  const errors: unknown[] = []
  let sent = 0
  async function attempt(row: OutboxRow) {
    if (context.clock.now() - now > BATCH_TIME_MS) return
    try {
      if (row.expiresAt > now) {
        await withinTime(SEND_TIMEOUT_MS, send(context, row))
        sent += 1
      }
      erased.push(erase(row.id))
    } catch (error) {
      errors.push(error)
    }
  }
  await pMap(batch, attempt, { concurrency: CONCURRENCY[channel] })

  if (sent > 0) noteWorking(context, channel)
  else if (errors.length > 0) noteOutage(context, channel, errors[0])
  await Promise.all(erased)
  return batch.length
}
