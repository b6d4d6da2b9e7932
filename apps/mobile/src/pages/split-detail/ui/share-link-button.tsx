import type { SeatView, SplitView } from '@dueday/domain'
import { useTranslation } from 'react-i18next'
import { shareLink } from '@/shared/lib/share-link'
import { showError } from '@/shared/lib/toasts'
import { Button } from '@/shared/ui/button'

type Props = { split: SplitView; seat: SeatView; label: string }

export function ShareLinkButton({ split, seat: { inviteUrl: url }, label }: Props) {
  const { t } = useTranslation('splits')
  if (!url) return null
  const message = t('person.shareMessage', { name: split.bill.name })
  return (
    <Button
      testID="share-link"
      icon="share-outline"
      label={label}
      onPress={() => shareLink({ url, message }).catch(showError)}
    />
  )
}
