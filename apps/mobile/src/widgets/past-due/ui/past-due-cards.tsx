import { useRecords } from '@/shared/store'
import { PastDueCard } from './past-due-card'

/** A card for each past-due subscription, or for `only` that one. */
export function PastDueCards({ only }: { only?: string }) {
  return useRecords('subscription')
    .filter(({ id, state }) => state === 'past_due' && (!only || id === only))
    .map((subscription) => <PastDueCard key={subscription.id} subscription={subscription} />)
}
