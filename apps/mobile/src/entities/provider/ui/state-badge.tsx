import type { SubscriptionState } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/shared/ui/badge'

const TONE_OF = {
  trialing: 'primary',
  active: 'success',
  past_due: 'warning',
  cancelled: 'neutral',
  failed: 'danger',
} as const

export function StateBadge({ state, testID }: { state: SubscriptionState; testID?: string }) {
  const { t } = useTranslation('billing')
  return (
    <Badge
      testID={testID}
      className="self-auto"
      tone={TONE_OF[state]}
      label={t(`state.${state}`)}
    />
  )
}
