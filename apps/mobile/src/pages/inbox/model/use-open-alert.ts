import type { Notification } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { markRead } from '@/entities/notification'
import { alertHref } from '@/features/open-alert'
import { showError, showToast } from '@/shared/lib/toasts'
import { useRecords } from '@/shared/store'

/** Marks an alert read and opens its record, or says that the record is gone. */
export function useOpenAlert() {
  const { t } = useTranslation('account')
  const stored = {
    expense: useRecords('expense'),
    split: useRecords('split'),
    subscription: useRecords('subscription'),
  }

  return (alert: Notification) => {
    const { id, topic, refId, read } = alert
    if (!read) markRead([id]).catch(showError)
    // A budget is always there, and a customer's screen asks the server.
    const isStoredKind = topic !== 'budget' && topic !== 'customer'
    if (isStoredKind && !stored[topic].some((record) => record.id === refId)) {
      showToast(t(`inbox.gone.${topic}`))
    } else {
      router.push(alertHref(alert))
    }
  }
}
