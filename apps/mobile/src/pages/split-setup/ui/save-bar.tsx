import type { Money } from '@dueday/money'
import { useTranslation } from 'react-i18next'
import { useOnline } from '@/shared/api'
import { money } from '@/shared/lib/money'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'
import { OfflineHint } from '@/shared/ui/offline-hint'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import type { Review } from '../model/review'
import { percentText } from '../model/values'

type Props = {
  review: Review
  price: Money
  invites: boolean
  busy: boolean
  failure?: string
  onSave: () => void
}

export function SaveBar({
  review: { change, left, reason },
  price,
  invites,
  busy,
  failure,
  onSave,
}: Props) {
  const { t } = useTranslation('splits')
  const online = useOnline()
  const gap = Math.abs(left)
  const amount =
    change.method === 'percent' ? `${percentText(gap)}%` : money.format(gap, price.currency)

  return (
    <>
      {failure ? <Notice testID="form-error" tone="danger" message={failure} /> : null}
      <Box aria-live="polite" className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          testID="save-reason"
          variant="label"
          className={left === 0 ? 'text-muted' : 'text-danger'}
        >
          {reason ??
            t('setup.assigned', { amount: money.format(price.amountMinor, price.currency) })}
        </Text>
        {left !== 0 && (
          <Text testID="left-to-assign" variant="label">
            {t(left > 0 ? 'setup.left' : 'setup.over', { amount })}
          </Text>
        )}
      </Box>
      <OfflineHint />
      <Button
        testID="save-split"
        label={t(invites ? 'setup.saveAndInvite' : 'setup.save')}
        disabled={reason !== null || !online}
        busy={busy}
        onPress={onSave}
      />
    </>
  )
}
