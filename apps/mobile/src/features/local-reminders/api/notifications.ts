import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Content } from '../model/content'
import { CHANNEL_ID } from '../model/types'

// Without a handler, one that rings while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** iOS counts in whole seconds, and refuses a moment that has passed. */
const SOONEST_MS = 2000

type Wanted = { id: string; ringsAt: number; content: Content }

type Options = {
  untouchedIds: string[]
  /**
   * Sets even those that the system lists. Android goes on listing alarms that a force stop took
   * away, and an alarm set before exact alarms were allowed stays inexact.
   */
  renew: boolean
}

/** Cancels first, so as never to pass the system's limit. */
export async function setPending(wanted: Wanted[], { untouchedIds, renew }: Options) {
  const byId = new Map(wanted.map((notification) => [notification.id, notification]))
  const standing = new Set<Wanted>()
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const next = byId.get(identifier)
    if (next?.content.title === content.title && next.content.body === content.body) {
      standing.add(next)
    } else if (!untouchedIds.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier)
    }
  }
  for (const notification of wanted) {
    const left = notification.ringsAt - Date.now()
    // One whose moment came during planning may have rung already.
    if (left <= 0 || (standing.has(notification) && (!renew || left < SOONEST_MS))) continue
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { ...notification.content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(notification.ringsAt, Date.now() + SOONEST_MS),
        channelId: CHANNEL_ID,
      },
    })
  }
}

export function showNow(content: Content) {
  return Notifications.scheduleNotificationAsync({
    content: { ...content, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  })
}

export async function clearAll() {
  await Notifications.cancelAllScheduledNotificationsAsync()
  await Notifications.dismissAllNotificationsAsync()
}
