import type { Subscription } from '@dueday/api'
import { RETRY_DAYS } from '@dueday/domain'
import { t } from 'i18next'
import { dates } from '@/shared/lib/dates'

/** The day on which paid or trial time runs out, unless it has. */
export function accessEnd({ accessUntil }: Subscription, now: number): string | null {
  return accessUntil && Date.parse(accessUntil) > now ? dates.instant(accessUntil, 'medium') : null
}

/** What happens to the payer's money next. */
export function nextText(subscription: Subscription, now: number): string {
  const { state, nextChargeAt, chargePending, retryCount } = subscription
  if (chargePending) return t('payer:next.pending')
  if (!nextChargeAt) {
    const date = accessEnd(subscription, now)
    return date ? t('payer:next.access', { date }) : t('payer:next.none')
  }
  if (state === 'past_due') {
    const date = dates.instant(nextChargeAt)
    return t('payer:next.retry', { number: retryCount, total: RETRY_DAYS.length, date })
  }
  const date = dates.instant(nextChargeAt, 'medium')
  return t(state === 'trialing' ? 'payer:next.firstCharge' : 'payer:next.charge', { date })
}
