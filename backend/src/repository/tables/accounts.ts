import type { User } from '@dueday/api'

export interface UserRow {
  id: string
  email: string
  emailVerifiedAt: number | null
  passwordHash: string | null
  displayName: string
  mode: User['mode']
  defaultCurrency: string
  reminderHour: number
  timeZone: string
  pushToken: string | null
  deletionRequestedAt: number | null
  createdAt: number
}

export interface SessionRow {
  tokenHash: string
  /** Null once the account's data is deleted: the row stays so that its phone can be told. */
  userId: string | null
  lastUsedAt: number
  codeEnteredAt: number | null
}

export interface CodeRow {
  emailHash: string
  codeHash: string
  triesLeft: number
  expiresAt: number
}

export interface AccountTables {
  users: UserRow
  sessions: SessionRow
  codes: CodeRow
  rateLimits: { keyHash: string; used: number; expiresAt: number }
}
