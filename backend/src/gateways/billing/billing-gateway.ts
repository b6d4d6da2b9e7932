import type { FailureReason, PlanInterval } from '@dueday/domain'
import type { Money } from '@dueday/money'

interface GatewayPlan extends Money {
  id: string
  name: string
  interval: PlanInterval
}

interface GatewayPayer {
  id: string
  email: string
  /** What the gateway's checkout page gave in place of the card. */
  cardToken: string
  /** Set when the card replaces another. */
  externalSubCode?: string
}

export interface Authorisation {
  cardAuthRef: string
  externalSubCode: string
}

export interface ChargeRequest extends Money {
  /** However often one key is sent, it is charged once and gets the same answer. */
  key: string
  subscriptionId: string
  cardAuthRef: string
}

export type ChargeAnswer =
  | { result: 'pending'; externalRef: string }
  | { result: 'failed'; externalRef: string; reason: FailureReason }
  | { result: 'success'; externalRef: string; settlementId: string; settledAt: number }

/**
 * A card processor. A decline is an answer. A rejected promise means only that nothing is known:
 * the card may or may not have been charged.
 */
export interface BillingGateway {
  /** True if it moves no money. */
  readonly testMode: boolean
  /** How many calls each worker may have under way. */
  readonly callsAtOnce: number
  /** Returns the gateway's code for the plan. */
  createPlan(plan: GatewayPlan): Promise<string>
  /** The page that takes the payer's card, and then brings its token to `completionUrl`. */
  checkoutUrl(completionUrl: string): Promise<string>
  authoriseCard(externalPlanCode: string, payer: GatewayPayer): Promise<Authorisation>
  charge(request: ChargeRequest): Promise<ChargeAnswer>
  /** Null if the gateway never saw the key. */
  lookUp(key: string): Promise<ChargeAnswer | null>
  /** Makes sure that an unseen key is never charged. If it has arrived after all, gives its answer. */
  voidCharge(request: ChargeRequest): Promise<ChargeAnswer>
  /** Gives up every card of the subscription. Repeating it is harmless. */
  cancel(externalSubCode: string): Promise<void>
}
