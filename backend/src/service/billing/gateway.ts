import type { BillingGateway } from '../../gateways/billing'
import type { Context } from '../context'
import { noteOutage, noteWorking } from '../outages'
import { Refusal } from '../refusal'

/** Short enough that a request which makes two calls answers before the app gives up at 15 s. */
const TIME_OUT_MS = 5000

function unavailable(cause: unknown): Refusal {
  const message = 'The payment service did not answer. Try again in a moment.'
  return Object.assign(new Refusal('unavailable', 'gateway_unavailable', message), { cause })
}

/** The gateway, with every call ending in time: in an answer or in an `unavailable` refusal. */
export function gatewayOf(context: Context): BillingGateway {
  const { billing: gateway } = context

  // p-timeout builds its error ahead of every call, which a wave of charges would feel.
  function limited<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      let timer: NodeJS.Timeout | undefined
      try {
        const answer = await new Promise<Result>((resolve, reject) => {
          timer = setTimeout(() => reject(new Error('Timed out')), TIME_OUT_MS)
          call(...args).then(resolve, reject)
        })
        noteWorking(context, 'gateway')
        return answer
      } catch (cause) {
        noteOutage(context, 'gateway', cause)
        throw unavailable(cause)
      } finally {
        clearTimeout(timer)
      }
    }
  }

  return {
    testMode: gateway.testMode,
    callsAtOnce: gateway.callsAtOnce,
    createPlan: limited((plan) => gateway.createPlan(plan)),
    checkoutUrl: limited((url) => gateway.checkoutUrl(url)),
    authoriseCard: limited((planCode, payer) => gateway.authoriseCard(planCode, payer)),
    charge: limited((request) => gateway.charge(request)),
    lookUp: limited((key) => gateway.lookUp(key)),
    voidCharge: limited((request) => gateway.voidCharge(request)),
    cancel: limited((subCode) => gateway.cancel(subCode)),
  }
}
