import type { OpenedAlert } from '../model/types'

export function LocalReminders(_props: { onOpen: (alert: OpenedAlert) => void }) {
  return null
}
