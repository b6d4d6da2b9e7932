import { en } from '@dueday/i18n'
import { toAsciiDigits } from '@dueday/money'
import { z } from 'zod'
import {
  currencySchema,
  emailSchema,
  instantSchema,
  nameSchema,
  textSchema,
  timeZoneSchema,
  wholeNumberSchema,
} from './common'

const messages = en.validation

const modeSchema = z.enum(['personal', 'provider'])

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    emailVerified: z.boolean(),
    hasPassword: z.boolean(),
    displayName: z.string(),
    mode: modeSchema,
    defaultCurrency: z.string(),
    reminderHour: z.int(),
    timeZone: z.string(),
    pushToken: z.string().nullable(),
    deletionRequestedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' })
export type User = z.output<typeof userSchema>

// Keyboards compose accents in different ways, and each must give the same password.
const anyPasswordSchema = z
  .string({ error: messages.passwordMissing })
  .max(256, { error: messages.tooLong.replace('{{max}}', '256'), abort: true })
  .normalize('NFKC')

export const newPasswordSchema = anyPasswordSchema.min(8, messages.passwordShort)

export const codeSchema = z
  .string({ error: messages.code })
  .max(20, { abort: true })
  .overwrite((code) => toAsciiDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/)

/** What a new account starts with. An account that exists ignores it. */
const newProfileSchema = z
  .object({ displayName: nameSchema, defaultCurrency: currencySchema, timeZone: timeZoneSchema })
  .partial()
export type NewProfile = z.output<typeof newProfileSchema>

export const signUpSchema = newProfileSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
})

export const logInSchema = z.object({ email: emailSchema, password: anyPasswordSchema.min(1) })

export const codeRequestSchema = newProfileSchema.extend({
  email: emailSchema,
  code: codeSchema.optional(),
})

export const sessionSchema = z
  .object({
    token: z.string(),
    user: userSchema,
    /** The code proved the address from outside the account, so the old password no longer works. */
    passwordRevoked: z.boolean().optional(),
  })
  .meta({ id: 'Session' })
export type Session = z.output<typeof sessionSchema>

export const codeSentSchema = z.object({
  /** False where the server has no mail set up and prints the code on its console. */
  mailed: z.boolean(),
})

export const profilePatchSchema = newProfileSchema
  .extend({
    mode: modeSchema,
    reminderHour: wholeNumberSchema(0, 23),
    pushToken: textSchema(500).nullable(),
  })
  .partial()
export type ProfilePatch = z.output<typeof profilePatchSchema>

export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  /** Not needed within an hour of entering a code, or where the account has no password. */
  currentPassword: anyPasswordSchema.optional(),
})
export type PasswordChange = z.output<typeof passwordChangeSchema>
