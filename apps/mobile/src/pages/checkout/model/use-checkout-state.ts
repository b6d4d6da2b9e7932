import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { t } from 'i18next'
import { useEffect } from 'react'
import { readCheckout } from '@/entities/own-subscription'
import { showToast } from '@/shared/lib/toasts'
import { getStore, syncNow } from '@/shared/store'

const POLL_MS = 1000

/** Asks the server how a checkout stands, and leads on to the subscription once it is completed. */
export function useCheckoutState(id: string) {
  const { data } = useQuery({
    queryKey: ['checkout-status', id],
    async queryFn() {
      const status = await readCheckout(id)
      if (status.state === 'completed') await syncNow()
      return status
    },
    refetchInterval: ({ state }) => (state.data?.state ?? 'open') === 'open' && POLL_MS,
    gcTime: 0,
  })
  const subscriptionId = data?.subscriptionId

  useEffect(() => {
    if (!subscriptionId) return
    // Good news would mislead beside a decline.
    const declined = getStore().records?.subscription.get(subscriptionId)?.failureReason
    if (!declined) showToast(t('payer:checkout.cardSaved'))
    router.dismissTo(`/subscription/${subscriptionId}`)
  }, [subscriptionId])

  // The card may have been sent just before the page was closed.
  useEffect(() => () => void syncNow(), [])

  return data?.state ?? 'open'
}
