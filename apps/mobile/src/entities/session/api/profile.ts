import type { ProfilePatch, User } from '@dueday/api'
import { api, unwrap } from '@/shared/api'
import { currentReplica, syncNow } from '@/shared/store'

/** Needs the network. */
export async function updateProfile(patch: ProfilePatch): Promise<User> {
  const replica = currentReplica()
  const user = await unwrap(api.PATCH('/me', { body: patch }))
  await replica?.setUser(user)
  void syncNow()
  return user
}
