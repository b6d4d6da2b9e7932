import type { LocalRemindersProps } from '../model/types'

/** A browser schedules no notifications. */
export function LocalReminders(_props: LocalRemindersProps) {
  return null
}
