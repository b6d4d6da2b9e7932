import type { NewProfile, Session } from '@dueday/api'
import { api, unwrap } from '@/shared/api'

export type SentCode = { email: string; mailed: boolean }

export async function requestCode(email: string): Promise<SentCode> {
  const answer = await unwrap(api.POST('/auth/code', { body: { email } }))
  return { email, mailed: 'mailed' in answer && answer.mailed }
}

export async function redeemCode(body: NewProfile & { email: string; code: string }) {
  return (await unwrap(api.POST('/auth/code', { body }))) as Session
}
