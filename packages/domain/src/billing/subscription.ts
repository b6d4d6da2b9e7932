import type { CalendarDate } from '@dueday/dates'
import type { Money } from '@dueday/money'

export const PLAN_INTERVALS = ['weekly', 'monthly', 'quarterly', 'yearly'] as const
export type PlanInterval = (typeof PLAN_INTERVALS)[number]

export const MAX_TRIAL_DAYS = 90

export const SUBSCRIPTION_STATES = [
  'trialing',
  'active',
  'past_due',
  'cancelled',
  'failed',
] as const
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number]

/** Whether it is still billed. */
export function isLive(state: SubscriptionState): boolean {
  return state !== 'cancelled' && state !== 'failed'
}

export const CHARGE_RESULTS = ['success', 'failed', 'pending'] as const
export type ChargeResult = (typeof CHARGE_RESULTS)[number]

/** Why an attempt was made. The last two are the payer's doing and stand outside the schedule. */
export const CHARGE_CAUSES = ['scheduled', 'retry', 'retry_now', 'new_card'] as const
export type ChargeCause = (typeof CHARGE_CAUSES)[number]

/** A period that the provider marked as paid is kept among the attempts too. */
export type AttemptCause = ChargeCause | 'paid_elsewhere'

/** `voided` is no decline: the subscription ended before the gateway had seen the charge. */
export const FAILURE_REASONS = [
  'card_declined',
  'insufficient_funds',
  'expired_card',
  'voided',
] as const
export type FailureReason = (typeof FAILURE_REASONS)[number]

/** What a payer's phone needs to show, sum and remind of a subscription, with no zone arithmetic. */
export interface PayerSubscription extends Money {
  id: string
  planName: string
  businessName: string
  interval: PlanInterval
  state: SubscriptionState
  /** The day on which period 0 begins, in the payer's zone at sign-up. */
  anchorDate: CalendarDate
  /** Periods are paid in order, so this is also the number of the first unpaid one. */
  paidPeriods: number
  /** How it began: with a charge, with a trial, or on time that an earlier subscription paid for. */
  opening: 'charge' | 'trial' | 'carry_over'
  retryCount: number
  /** An ISO instant. */
  nextChargeAt: string | null
  /** The day at whose reminder hour the coming retry is announced, unless it has been. */
  retryReminderDate: CalendarDate | null
}

export function isInTrial({ state, opening }: PayerSubscription): boolean {
  return state === 'trialing' && opening === 'trial'
}
