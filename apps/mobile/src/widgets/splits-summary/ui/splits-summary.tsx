import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { amountsText, InvitationRow, useOverview } from '@/entities/split'
import { Card } from '@/shared/ui/card'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'

const INVITATIONS_SHOWN = 3

export function SplitsSummary() {
  const { t } = useTranslation('splits')
  const { invitations, splits, owedToUser, owedByUser } = useOverview()
  if (invitations.length + splits.length === 0) return null

  const balances = [
    owedToUser.length > 0 && `${t('summary.owedToYou')} ${amountsText(owedToUser)}`,
    owedByUser.length > 0 && `${t('summary.youOwe')} ${amountsText(owedByUser)}`,
  ].filter(Boolean)

  return (
    <Card rows>
      {invitations.slice(0, INVITATIONS_SHOWN).map((split) => (
        <InvitationRow key={split.id} split={split} />
      ))}
      {(splits.length > 0 || invitations.length > INVITATIONS_SHOWN) && (
        <Row
          chevron
          testID="splits-summary"
          leading={<IconCircle name="people" />}
          title={splits.length > 0 ? t('summary.count', { count: splits.length }) : t('list.title')}
          subtitle={balances.join('\n') || t('summary.even')}
          onPress={() => router.push('/splits')}
        />
      )}
    </Card>
  )
}
