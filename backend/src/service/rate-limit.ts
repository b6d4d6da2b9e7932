import { MINUTE_MS } from '@dueday/dates'
import ipaddr from 'ipaddr.js'
import { countUses, uncountUse } from '../repository/rate-limits'
import type { Context } from './context'
import { Refusal } from './refusal'
import { digest } from './secrets'

/** How many uses a window allows. The pair's limit is the lowest, so one stranger stops first. */
export interface RateLimit {
  name: string
  windowMs: number
  perAccountAndClient: number
  perAccount: number
  perClient: number
}

export interface Caller {
  /** An address or a user's id. */
  account: string
  /** The network address. */
  client: string
}

/** One IPv6 line has a whole /64 to choose its addresses from. */
function networkOf(client: string): string {
  if (!ipaddr.isValid(client)) return client
  const address = ipaddr.process(client)
  return address.toByteArray().slice(0, 8).join('.')
}

function allowances(limit: RateLimit, caller: Caller) {
  const { account } = caller
  const client = networkOf(caller.client)
  return [
    { key: digest(`${limit.name} pair ${account} ${client}`), most: limit.perAccountAndClient },
    { key: digest(`${limit.name} account ${account}`), most: limit.perAccount },
    { key: digest(`${limit.name} client ${client}`), most: limit.perClient },
  ]
}

function tooManyTries(retryAfterMs: number): Refusal {
  const message = `Too many tries. Wait ${Math.ceil(retryAfterMs / MINUTE_MS)} min`
  return Object.assign(new Refusal('rate_limited', 'rate_limited', message), { retryAfterMs })
}

/**
 * Counts in the database, so that a limit holds across processes. A refused use is rolled back and
 * takes nothing from the account's allowance. Call it outside other transactions.
 */
export async function spendUses(context: Context, limit: RateLimit, caller: Caller, uses = 1) {
  if (!context.rateLimited) return
  const now = context.clock.now()
  await context.transaction(async (db) => {
    for (const { key, most } of allowances(limit, caller)) {
      const { used, expiresAt } = await countUses(db, key, uses, now, limit.windowMs)
      if (used > most) throw tooManyTries(expiresAt - now)
    }
  })
}

/** Gives back a use that turned out to be honest. */
export async function refundUse(context: Context, limit: RateLimit, caller: Caller) {
  if (!context.rateLimited) return
  const keys = allowances(limit, caller).map(({ key }) => key)
  await context.transaction((db) => uncountUse(db, keys))
}
