import { signOut } from '@/entities/session'
import { api, unwrap } from '@/shared/api'

/** Needs the network. The device is wiped only once the server has agreed. */
export async function requestDeletion(): Promise<void> {
  await unwrap(api.POST('/account/delete'))
  await signOut('deleted')
}
