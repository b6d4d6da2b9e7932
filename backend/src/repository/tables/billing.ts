import type {
  AttemptCause,
  ChargeResult,
  FailureReason,
  PayerSubscription,
  PlanInterval,
  Standing,
} from '@dueday/domain'
import type { Money } from '@dueday/money'

export interface ProviderRow {
  id: string
  /** Null once its owner has deleted their data. */
  userId: string | null
  businessName: string
  settlementAccountRef: string
  payoutCurrency: string
}

export interface Price extends Money {
  interval: PlanInterval
}

export interface PlanRow extends Price {
  id: string
  providerId: string
  name: string
  description: string | null
  trialDays: number
  externalPlanCode: string
  archivedAt: number | null
  /** Sorts plans by age, which an id chosen by the client cannot. */
  position: string
}

export interface CheckoutRow {
  id: string
  secretHash: string
  payerUserId: string
  planId: string
  /** The plan's price and trial when the checkout was opened. */
  terms: string
  /** The subscription whose card it replaces, or the one that it made. */
  subscriptionId: string | null
  expiresAt: number
  completedAt: number | null
}

/** Period n begins n intervals after this moment, by the wall clock of `anchorZone`. */
export interface Anchor {
  anchorAt: number
  anchorDate: string
  /** `HH:MM:SS.sss`. */
  anchorTime: string
  anchorZone: string
}

export interface SubscriptionRow extends Price, Anchor, Standing {
  id: string
  planId: string
  providerId: string
  payerUserId: string | null
  payerEmail: string
  payerName: string
  searchText: string
  opening: PayerSubscription['opening']
  createdAt: number
  cardAuthRef: string
  externalSubCode: string
  attemptCount: number
  /** How many of those were for the first unpaid period. */
  periodAttempts: number
  pendingAttemptId: string | null
  /** When to ask the gateway about the pending attempt or, with none, to give up the cards. */
  gatewayAt: number | null
  /** Set while a card given during a pending attempt waits for its turn to be charged. */
  newCardAt: number | null
  retriedNowAt: number | null
  retryReminderAt: number | null
  /** The next reminder of a renewal or of the trial's end. */
  remindAt: number | null
  remindFrom: string
  /** The earliest of all the above that calls for work: the collection job's only index. */
  dueAt: number | null
}

export interface AttemptRow {
  /** Also the idempotency key. */
  id: string
  subscriptionId: string
  number: number
  period: number
  cause: AttemptCause
  amountMinor: number
  cardAuthRef: string
  attemptedAt: number
  result: ChargeResult
  failureReason: FailureReason | null
  externalRef: string | null
}

export interface SettlementRow extends Money {
  id: string
  providerId: string
  settledAt: number
  externalId: string
}

/** A running sum, so that the dashboard never reads the rows behind it. */
export interface TotalRow {
  providerId: string
  figure: string
  bucket: string
  total: number
}

/** A payer who has yet to hear that their provider renamed something or closed. */
export interface PayerNoticeRow {
  /** The subscription's. */
  id: string
  /** Set if the closing ended it, since the plan itself has lost its name by then. */
  endedPlanName: string | null
}

export interface GatewayCardRow {
  id: string
  subscriptionCode: string
  token: string
  cancelledAt: number | null
}

export interface GatewayChargeRow extends Money {
  id: string
  key: string
  subscriptionId: string
  /** Null for a success. */
  failureReason: FailureReason | null
  /** It is pending until then. */
  answeredAt: number
}

export interface BillingTables {
  providers: ProviderRow
  plans: PlanRow
  checkouts: CheckoutRow
  subscriptions: SubscriptionRow
  chargeAttempts: AttemptRow
  settlements: SettlementRow
  /** A sum is spread over lanes, so that transactions seldom wait for the same row. */
  providerTotals: TotalRow & { lane: number }
  payerNotices: PayerNoticeRow
  gatewayCards: GatewayCardRow
  gatewayCharges: GatewayChargeRow
}
