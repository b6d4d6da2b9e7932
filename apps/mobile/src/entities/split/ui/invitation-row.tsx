import type { SplitView } from '@dueday/domain'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'
import { ownerName } from '../model/texts'

export function InvitationRow({ split }: { split: SplitView }) {
  const { t } = useTranslation('splits')
  return (
    <Row
      chevron
      testID="split-invitation"
      leading={<IconCircle name="mail-unread" color="primary" />}
      title={split.bill.name}
      subtitle={t('summary.invites', { owner: ownerName(split) })}
      onPress={() => router.push(`/join/${split.id}`)}
    />
  )
}
