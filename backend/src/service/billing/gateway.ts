import type { BillingGateway } from '../../gateways/billing'
import type { Context } from '../context'
import { Refusal } from '../refusal'

/** Short enough that a request which makes two calls answers before the app gives up at 15 s. */
const TIME_OUT_MS = 5000

function unavailable(cause: unknown): Refusal {
  const message = 'The payment service did not answer. Try again in a moment.'
  return Object.assign(new Refusal('unavailable', 'gateway_unavailable', message), { cause })
}

function limited<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
  return (...args: Args) =>
    new Promise<Result>((resolve, reject) => {
      const fail = (cause: unknown) => reject(unavailable(cause))
      const timer = setTimeout(() => fail(new Error('Timed out')), TIME_OUT_MS)
      void call(...args)
        .then(resolve, fail)
        .finally(() => clearTimeout(timer))
    })
}

/** The gateway, with every call ending in time: in an answer or in an `unavailable` refusal. */
export function gatewayOf({ billing: gateway }: Context): BillingGateway {
  return {
    testMode: gateway.testMode,
    createPlan: limited(async (plan) => gateway.createPlan(plan)),
    checkoutUrl: limited(async (url) => gateway.checkoutUrl(url)),
    authoriseCard: limited(async (planCode, payer) => gateway.authoriseCard(planCode, payer)),
    charge: limited(async (request) => gateway.charge(request)),
    lookUp: limited(async (key) => gateway.lookUp(key)),
    voidCharge: limited(async (request) => gateway.voidCharge(request)),
    cancel: limited(async (subCode) => gateway.cancel(subCode)),
  }
}
