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

type Wanted = { id: string; ringsAt: number; content: Content }

/** Changes only what differs, and cancels first so as never to pass the system's limit. */
export async function setPending(wanted: Wanted[], untouchedIds: string[]) {
  const missing = new Map(wanted.map((notification) => [notification.id, notification]))
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const next = missing.get(identifier)?.content
    if (next?.title === content.title && next.body === content.body) missing.delete(identifier)
    else if (!untouchedIds.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier)
    }
  }
  for (const { id, ringsAt, content } of missing.values()) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: ringsAt,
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
