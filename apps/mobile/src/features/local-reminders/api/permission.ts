import * as Notifications from 'expo-notifications'
import { t } from 'i18next'
import { Linking } from 'react-native'
import { CHANNEL_ID, type PermissionStatus } from '../model/types'

function statusOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

/** Does nothing on iOS. Android 13 shows its prompt only once a channel exists. */
export function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('sync:reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export async function readPermission(): Promise<PermissionStatus> {
  return statusOf(await Notifications.getPermissionsAsync())
}

export async function askPermission(): Promise<PermissionStatus> {
  await createChannel()
  return statusOf(await Notifications.requestPermissionsAsync())
}

export const openSettings = (): Promise<void> => Linking.openSettings()
