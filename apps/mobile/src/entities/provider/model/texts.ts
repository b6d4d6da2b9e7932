import type { Plan, Subscription } from '@dueday/api'
import { t } from 'i18next'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'

export const priceText = (price: Pick<Plan, 'amountMinor' | 'currency' | 'interval'>) =>
  t(`billing:price.${price.interval}`, { amount: money.format(price.amountMinor, price.currency) })

export const customerName = ({ payerName, payerEmail }: Subscription) =>
  payerName || payerEmail || t('billing:customer.deleted')

/** What happens next to a subscription, if anything does. */
export function nextStepText({ state, chargePending, nextChargeAt, accessUntil }: Subscription) {
  if (chargePending) return t('billing:next.pending')
  if (!nextChargeAt) {
    return accessUntil
      ? t('billing:next.access', { date: dates.instant(accessUntil, 'medium') })
      : undefined
  }
  return state === 'past_due'
    ? t('billing:next.retry', { date: dates.instant(nextChargeAt, 'dateTime') })
    : t('billing:next.charge', { date: dates.instant(nextChargeAt, 'medium') })
}
