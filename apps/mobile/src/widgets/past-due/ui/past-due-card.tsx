import type { Subscription } from '@dueday/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { nextText, retryCharge } from '@/entities/own-subscription'
import { now } from '@/shared/clock'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { showToast } from '@/shared/lib/toasts'
import { useStore } from '@/shared/store'
import { Notice } from '@/shared/ui/notice'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { OnlineButton } from '@/shared/ui/online-button'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

export function PastDueCard({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('payer')
  const { id, planName: name, failureReason, chargePending, retryNowFrom } = subscription
  const amount = money.format(subscription.amountMinor, subscription.currency)
  // Read through the store, so that each sync looks at the time again.
  const waitUntil = useStore(() =>
    retryNowFrom && now() < Date.parse(retryNowFrom) ? retryNowFrom : null,
  )

  async function handleRetry() {
    const after = await retryCharge(id)
    if (after.chargePending) showToast(t('next.pending'))
    else if (after.state === 'active') showToast(t('pastDue.paid', { name }))
    else showToast(t('pastDue.declined'), { failed: true })
  }

  return (
    <Notice
      testID="past-due"
      tone="danger"
      title={t('pastDue.title', { amount, name })}
      message={`${t(`reason.${failureReason ?? 'card_declined'}`)}\n${nextText(subscription, now())}`}
    >
      <Box className="flex-row flex-wrap gap-2">
        <OnlineButton
          small
          testID="update-card"
          className="grow"
          label={t('updateCard')}
          action={() => router.push(`/checkout?subscriptionId=${id}`)}
        />
        <OnlineButton
          small
          testID="retry-now"
          variant="secondary"
          className="grow bg-card"
          label={t('pastDue.retryNow')}
          disabled={chargePending || waitUntil !== null}
          action={handleRetry}
        />
      </Box>
      {waitUntil && !chargePending ? (
        <Text className="text-sm">
          {t('pastDue.retryFrom', { date: dates.instant(waitUntil) })}
        </Text>
      ) : null}
      <OfflineHint />
    </Notice>
  )
}
