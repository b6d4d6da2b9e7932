import type { AccountStorage } from './account-storage'
import { isInteger, shaped } from './shapes'

const NAME = 'clock'

const isReading = shaped<{ offset: number; syncedAt: number }>({
  offset: isInteger,
  syncedAt: isInteger,
})

/** The device's clock, corrected by the server's at each sync. */
export async function openServerClock(storage: AccountStorage, deviceNow: () => number) {
  const stored = await storage.readOne(NAME, isReading).catch(() => undefined)
  let reading = stored ?? { offset: 0, syncedAt: 0 }
  const corrected = (deviceTime: number) => deviceTime + reading.offset

  return {
    corrected,
    now: () => Math.max(corrected(deviceNow()), reading.syncedAt),
    /** The server's time at the last sync. Nothing that the device holds is stamped later. */
    syncedAt: () => reading.syncedAt,

    async adjust(serverTime: number, sentAt: number) {
      reading = { offset: serverTime - sentAt, syncedAt: serverTime }
      // Without room for it the last reading serves, and the server corrects the difference.
      await storage.write(NAME, reading).catch(() => {})
    },
  }
}
