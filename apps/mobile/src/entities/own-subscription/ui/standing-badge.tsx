import type { Subscription } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/shared/ui/badge'

const TONES = {
  pending: 'neutral',
  trialing: 'primary',
  active: 'success',
  past_due: 'danger',
  cancelled: 'neutral',
  failed: 'danger',
} as const

export function StandingBadge({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('payer')
  const { state, opening } = subscription
  // With no trial, `trialing` only means that the first charge has no answer yet.
  const standing = state === 'trialing' && opening !== 'trial' ? 'pending' : state
  return <Badge testID="standing" tone={TONES[standing]} label={t(`state.${standing}`)} />
}
