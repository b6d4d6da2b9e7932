import {
  CHARGE_CAUSES,
  CHARGE_RESULTS,
  FAILURE_REASONS,
  PLAN_INTERVALS,
  SUBSCRIPTION_STATES,
  type PayerSubscription,
} from '@dueday/domain'
import { en } from '@dueday/i18n'
import { z } from 'zod'
import { idSchema, instantSchema, pageQuerySchema, textSchema } from '../common'

const failureReasonSchema = z.enum(FAILURE_REASONS).nullable()

/** One subscription, the same for its payer and its provider. */
export const payerSubscriptionSchema = z
  .object({
    id: z.string(),
    planId: z.string(),
    planName: z.string(),
    businessName: z.string(),
    /** Null, with an empty address and name, once the payer has deleted their data. */
    payerUserId: z.string().nullable(),
    payerEmail: z.string(),
    payerName: z.string(),
    amountMinor: z.int(),
    currency: z.string(),
    interval: z.enum(PLAN_INTERVALS),
    /** With no trial it is `trialing` only until the first charge has its answer. */
    state: z.enum(SUBSCRIPTION_STATES),
    /** The next renewal, or while past due the next retry. */
    nextChargeAt: instantSchema.nullable(),
    retryCount: z.int(),
    accessUntil: instantSchema.nullable(),
    cardAuthRef: z.string(),
    externalSubCode: z.string(),
    /** Why the last charge was declined, until a period is paid. */
    failureReason: failureReasonSchema,
    /** A charge awaits the gateway's answer. */
    chargePending: z.boolean(),
    /** "Retry now" is refused before this instant; null if it has not been used. */
    retryNowFrom: instantSchema.nullable(),
    retryReminderDate: z.string().nullable(),
    opening: z.enum(['charge', 'trial', 'carry_over']),
    anchorDate: z.string(),
    paidPeriods: z.int(),
    createdAt: instantSchema,
    endedAt: instantSchema.nullable(),
  })
  .meta({ id: 'CustomerSubscription' }) satisfies z.ZodType<PayerSubscription>
export type Subscription = z.output<typeof payerSubscriptionSchema>

const chargeAttemptSchema = z
  .object({
    id: z.string(),
    subscriptionId: z.string(),
    attemptedAt: instantSchema,
    amountMinor: z.int(),
    result: z.enum(CHARGE_RESULTS),
    failureReason: failureReasonSchema,
    externalRef: z.string().nullable(),
    cause: z.enum(CHARGE_CAUSES),
    /** The first day of the period that it is for. */
    periodDate: z.string(),
  })
  .meta({ id: 'ChargeAttempt' })
export type ChargeAttempt = z.output<typeof chargeAttemptSchema>

/** Both lists are oldest first. */
export const subscriptionDetailSchema = payerSubscriptionSchema.extend({
  attempts: z.array(chargeAttemptSchema),
  /** Periods that the provider marked as paid another way. */
  paidElsewhere: z.array(
    z.object({ markedAt: instantSchema, amountMinor: z.int(), periodDate: z.string() }),
  ),
})
export type SubscriptionDetail = z.output<typeof subscriptionDetailSchema>

export const customerParamsSchema = z.object({ subscriptionId: idSchema })

export const customerQuerySchema = pageQuerySchema.extend({
  state: z.enum(SUBSCRIPTION_STATES).optional(),
  /** Any part of the payer's name or address, in any letter case. */
  search: textSchema(320).optional(),
})
export type CustomerQuery = z.output<typeof customerQuerySchema>

/** `planId` subscribes; `subscriptionId` replaces that subscription's card. */
export const checkoutRequestSchema = z
  .object({ planId: idSchema.optional(), subscriptionId: idSchema.optional() })
  .refine(({ planId, subscriptionId }) => !planId !== !subscriptionId, {
    path: ['planId'],
    error: en.validation.required,
  })
export type CheckoutRequest = z.output<typeof checkoutRequestSchema>

export const checkoutStatusSchema = z.object({
  id: z.string(),
  state: z.enum(['open', 'completed', 'expired']),
  /** Set once it is completed. */
  subscriptionId: z.string().nullable(),
  expiresAt: instantSchema,
})
export type CheckoutStatus = z.output<typeof checkoutStatusSchema>

export const checkoutSchema = checkoutStatusSchema.extend({ url: z.string() })
export type Checkout = z.output<typeof checkoutSchema>
