import { isText, type Replica } from '@dueday/sync'
import { useEffect } from 'react'
import { useStore } from '@/shared/store'
import { useReminderPermission } from './use-reminder-permission'

const NOTE = 'asked-to-notify'

/**
 * Asks for the permission once on each phone, as soon as there is something to remind of: a bill
 * just saved, or what a sync brought to a new phone, a split's member or a payer.
 */
export function useFirstAsk(replica: Replica | undefined) {
  const { status, request } = useReminderPermission()
  const hasItems = useStore(({ records }) =>
    Boolean(records?.expense.size || records?.split.size || records?.subscription.size),
  )

  useEffect(() => {
    async function ask() {
      if (!replica || (await replica.readNote(NOTE, isText))) return
      await replica.writeNote(NOTE, 'yes')
      await request()
    }
    if (hasItems && status === 'undetermined') ask().catch(console.warn)
  }, [replica, hasItems, status, request])
}
