import { clearLastNotificationResponse, useLastNotificationResponse } from 'expo-notifications'
import { useEffect, useEffectEvent } from 'react'
import { useSession } from '@/entities/session'
import { currentReplica, useStore } from '@/shared/store'
import type { Content } from '../model/content'
import { clearReminders, keepReminders } from '../model/keep-reminders'
import type { LocalRemindersProps } from '../model/types'
import { useFirstAsk } from '../model/use-first-ask'
import { useReminderPermission } from '../model/use-reminder-permission'

/** Draws nothing. It schedules the phone's notifications, and reports a tap on one. */
export function LocalReminders({ onOpen }: LocalRemindersProps) {
  const { status } = useSession()
  const replica = useStore(currentReplica)
  const allowed = useReminderPermission().status === 'granted'
  const tapped = useLastNotificationResponse()
  const handleOpen = useEffectEvent(onOpen)

  useFirstAsk(replica)
  useEffect(() => replica && keepReminders(replica), [replica, allowed])

  useEffect(() => {
    if (status === 'signed-out') void clearReminders()
  }, [status])

  useEffect(() => {
    if (!tapped || status !== 'signed-in') return
    clearLastNotificationResponse()
    const data = tapped.notification.request.content.data as Content['data'] | undefined
    handleOpen(data?.alert)
  }, [tapped, status])

  return null
}
