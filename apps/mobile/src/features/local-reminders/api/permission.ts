import * as Notifications from 'expo-notifications'
import { t } from 'i18next'
import { Linking } from 'react-native'
import { CHANNEL_ID, type PermissionStatus } from '../model/types'

/** Does nothing on iOS. Android 13 shows its prompt only once a channel exists. */
export function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('sync:reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export async function readPermission(): Promise<PermissionStatus> {
  // On Android `granted` can hold while the app's notifications are switched off.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied'
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID)
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted'
}

export async function askPermission(): Promise<PermissionStatus> {
  await createChannel()
  await Notifications.requestPermissionsAsync()
  return readPermission()
}

export const openSettings = (): Promise<void> => Linking.openSettings()
