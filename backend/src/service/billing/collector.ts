import pLimit from 'p-limit'
import { inGroups } from '../../in-groups'
import type { Context } from '../context'
import { logFailure } from '../health'
import { Refusal } from '../refusal'
import type { Errand } from './attempts'
import { withChanges } from './changes'
import { claimDue } from './claim'
import { runErrand } from './errands'
import { gatewayOf } from './gateway'
import { recordOutcomes, type Outcome } from './outcomes'

const MAX_CLAIM = 250
const MAX_IN_HAND = 1000
// Even if every call times out, all that are in hand start before their first poll.
const IN_HAND_FOR_A_SLOT = 10
const LONGEST_WAIT_MS = 500

/**
 * Claims due work in batches, calls the gateway for each piece by itself, and records the answers
 * in groups as they come. No step waits for a whole batch, so a hanging call holds one slot only.
 */
function createCollector(context: Context) {
  const gateway = gatewayOf(context)
  const slot = pLimit(gateway.callsAtOnce)
  const capacity = Math.min(MAX_IN_HAND, gateway.callsAtOnce * IN_HAND_FOR_A_SLOT)
  const claimSize = Math.min(MAX_CLAIM, capacity / 2)
  const inHand = new Set<Promise<void>>()
  let onProgress = () => {}

  const ask = (errand: Errand) => runErrand(gateway, context.db, errand)
  const record = inGroups((outcomes: Outcome[]) =>
    withChanges(context, (changes) => recordOutcomes(changes, outcomes)),
  )
  function warn(error: unknown): void {
    // The gateway's own failures are in the log already.
    if (!(error instanceof Refusal)) logFailure(context, error, 'The gateway will be asked again')
  }

  /** It never rejects: whatever goes wrong, the errand's next try is booked already. */
  async function conclude(errand: Errand, asking: ReturnType<typeof ask>): Promise<void> {
    const answer = await asking.catch(warn)
    if (answer === undefined && errand.kind !== 'charge') return
    await record({ errand, answer: answer ?? null }).catch(warn)
  }

  function start(errand: Errand): void {
    const done = conclude(errand, slot(ask, errand)).then(() => {
      inHand.delete(done)
      onProgress()
    })
    inHand.add(done)
  }

  /** Gives up after a moment, so that newly due work is claimed while a call hangs. */
  function waitUntilInHand(count: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, LONGEST_WAIT_MS)
      onProgress = () => {
        if (inHand.size > count) return
        clearTimeout(timer)
        resolve()
      }
      onProgress()
    })
  }

  return {
    /** For a charge that someone is waiting for: it passes the queue. */
    sendNow: (errand: Errand) => conclude(errand, ask(errand)),

    isBusy: () => inHand.size > 0,

    /** Claims a batch if there is room for one. Returns how much work is due or in hand. */
    async sweep(): Promise<number> {
      const earlier = inHand.size
      if (earlier + claimSize > capacity) {
        await waitUntilInHand(capacity - claimSize)
        return earlier
      }
      const { found, errands } = await withChanges(context, (changes) =>
        claimDue(changes, claimSize),
      )
      errands.forEach(start)
      if (found < claimSize) await waitUntilInHand(0)
      return earlier + found
    },

    async finish(): Promise<void> {
      await Promise.all(inHand)
    },
  }
}

const collectors = new WeakMap<Context, ReturnType<typeof createCollector>>()

export function collectorOf(context: Context) {
  const collector = collectors.get(context) ?? createCollector(context)
  collectors.set(context, collector)
  return collector
}
