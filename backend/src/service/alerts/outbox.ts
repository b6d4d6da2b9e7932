import { HOUR_MS, MINUTE_MS } from '@dueday/dates'
import pMap from 'p-map'
import pTimeout from 'p-timeout'
import { claimDeliveries, deleteDeliveries, postponeDeliveries } from '../../repository/outbox'
import type { OutboxRow } from '../../repository/tables/alerts'
import type { Context } from '../context'

const BATCH_SIZE = 500
const CONCURRENCY = { mail: 8, push: 64 }
// Below the first retry's delay, so that no other worker takes a delivery that is still under way.
const BATCH_TIME_MS = 25_000
const SEND_TIMEOUT_MS = 25_000

const retryDelay = (tries: number) => Math.min(MINUTE_MS * 2 ** tries, HOUR_MS)

function send({ mailer, push }: Context, { channel, recipient, payload }: OutboxRow) {
  return channel === 'mail'
    ? mailer.send(JSON.parse(payload))
    : push.send(recipient, JSON.parse(payload))
}

/**
 * Sends one batch. Each delivery's retry is booked before it is tried, so a failure and a crash are
 * the same case. Its row, and with it the text, is erased once it is sent or has expired.
 */
export async function deliverBatch(context: Context, channel: OutboxRow['channel']) {
  const now = context.clock.now()
  const batch = await context.transaction(async (db) => {
    const rows = await claimDeliveries(db, channel, now, BATCH_SIZE)
    const retries = rows.map(({ id, tries, expiresAt }) => ({
      id,
      tries: tries + 1,
      nextAt: Math.min(now + retryDelay(tries), expiresAt),
    }))
    await postponeDeliveries(db, retries)
    return rows
  })

  const done: string[] = []
  const errors: unknown[] = []
  const attempt = async (row: OutboxRow) => {
    if (context.clock.now() - now > BATCH_TIME_MS) return
    try {
      if (row.expiresAt > now) await pTimeout(send(context, row), { milliseconds: SEND_TIMEOUT_MS })
      done.push(row.id)
    } catch (error) {
      errors.push(error)
    }
  }
  await pMap(batch, attempt, { concurrency: CONCURRENCY[channel] })

  if (errors.length > 0) {
    context.log.warn({ err: errors[0] }, `${errors.length} ${channel} deliveries will be retried`)
  }
  if (done.length > 0) await context.transaction((db) => deleteDeliveries(db, done))
  return batch.length
}
