import { isText, type Replica } from '@dueday/sync'
import { deviceTimeZone } from '@/shared/config/device'
import { updateProfile } from '../api/profile'

const NOTE = 'zone'

/**
 * Sends this device's zone only when it differs from the one that this device had before, so that
 * a tablet left at home does not pull a traveller's reminders back.
 */
export async function followTimeZone(replica: Replica) {
  const timeZone = deviceTimeZone()
  const last = await replica.readNote(NOTE, isText)
  if (last === timeZone) return
  if (last) await updateProfile({ timeZone })
  await replica.writeNote(NOTE, timeZone)
}
