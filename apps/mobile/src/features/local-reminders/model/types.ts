import type { Notification } from '@dueday/api'

export const CHANNEL_ID = 'reminders'

/** `undetermined` can be asked for; `denied` is changed only in the system's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable'

export type OpenedAlert = Pick<Notification, 'type' | 'topic' | 'refId' | 'params'>

export type LocalRemindersProps = {
  /** There is no alert where the notification stood for several, or asked to open the app. */
  onOpen: (alert: OpenedAlert | undefined) => void
}
