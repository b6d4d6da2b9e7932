import { MAX_TRIAL_DAYS, PLAN_INTERVALS } from '@dueday/domain'
import { z } from 'zod'
import {
  amountSchema,
  currencySchema,
  idSchema,
  instantSchema,
  nameSchema,
  textSchema,
  wholeNumberSchema,
} from '../common'

export const businessProfileSchema = z.object({
  businessName: nameSchema,
  payoutCurrency: currencySchema,
})
export type BusinessProfile = z.output<typeof businessProfileSchema>

export const providerSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    businessName: z.string(),
    settlementAccountRef: z.string(),
    payoutCurrency: z.string(),
  })
  .meta({ id: 'Provider' })
export type Provider = z.output<typeof providerSchema>

/** Each field's own rule, for the form and the server alike. */
export const planFieldsSchema = z.object({
  name: nameSchema,
  amountMinor: amountSchema,
  currency: currencySchema,
  interval: z.enum(PLAN_INTERVALS),
  trialDays: wholeNumberSchema(0, MAX_TRIAL_DAYS),
  description: textSchema(2000).nullable(),
})
export type PlanFields = z.output<typeof planFieldsSchema>

export const newPlanSchema = planFieldsSchema.extend({
  /** A client-made id makes a repeat harmless. */
  id: idSchema.optional(),
  /** By default the payout currency. */
  currency: currencySchema.optional(),
  trialDays: planFieldsSchema.shape.trialDays.default(0),
  description: planFieldsSchema.shape.description.default(null),
})
export type NewPlan = z.output<typeof newPlanSchema>

export const planPatchSchema = planFieldsSchema.extend({ archived: z.boolean() }).partial()
export type PlanPatch = z.output<typeof planPatchSchema>

const publicPlanSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string().nullable(),
  amountMinor: z.int(),
  currency: z.string(),
  interval: z.enum(PLAN_INTERVALS),
  trialDays: z.int(),
  archived: z.boolean(),
})

export const planSchema = publicPlanSchema
  .extend({
    providerId: z.string(),
    externalPlanCode: z.string(),
    /** Trialing, active and past due. With any, amount, currency and interval are locked. */
    subscribers: z.int(),
    inviteUrl: z.string(),
  })
  .meta({ id: 'Plan' })
export type Plan = z.output<typeof planSchema>

/** A plan as someone who opened its link sees it. `trialDays` is 0 if they get no trial. */
export const planOfferSchema = publicPlanSchema
  .extend({
    businessName: z.string(),
    /** When subscribing now would first charge them; null for at checkout. */
    firstChargeAt: instantSchema.nullable(),
    /** Their live subscription to this plan, if they have one. */
    subscriptionId: z.string().nullable(),
    testMode: z.boolean(),
  })
  .meta({ id: 'PlanOffer' })
export type PlanOffer = z.output<typeof planOfferSchema>
