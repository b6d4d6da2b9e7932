import type { BillingGateway } from '../../gateways/billing'
import type { Context } from '../context'
import { noteOutage, noteWorking } from '../outages'
import { Refusal } from '../refusal'
import { withinTime } from '../within-time'

/** Short enough that a request which makes two calls answers before the app gives up at 15 s. */
const TIME_OUT_MS = 5000

function unavailable(cause: unknown): Refusal {
  const message = 'The payment service did not answer. Try again in a moment.'
  return Object.assign(new Refusal('unavailable', 'gateway_unavailable', message), { cause })
}

/** The gateway, with every call ending in time: in an answer or in an `unavailable` refusal. */
export function gatewayOf(context: Context): BillingGateway {
  const { billing: gateway } = context

  function limited<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      try {
        const answer = await withinTime(TIME_OUT_MS, call(...args))
        noteWorking(context, 'gateway')
        return answer
      } catch (cause) {
        noteOutage(context, 'gateway', cause)
        throw unavailable(cause)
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
