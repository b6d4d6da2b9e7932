import type { Invitation } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { cycleText } from '@/entities/entry'
import { useUser } from '@/entities/session'
import { amountsText, BigAmounts } from '@/entities/split'
import { dates } from '@/shared/lib/dates'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation('splits')
  const { email } = useUser()
  const { ownerName: owner, nextDueDate, currency } = invitation
  const facts = [
    [t('join.total'), `${amountsText([invitation])} · ${cycleText(invitation)}`],
    [t('join.people'), t('people', { count: invitation.people })],
    [t('join.first'), nextDueDate && dates.format(nextDueDate)],
    [t('join.owed'), amountsText(invitation.owed)],
    [t('join.from'), invitation.ownerEmail],
  ].filter(([, value]) => value)

  return (
    <>
      <Box className="items-start gap-3">
        <CategoryIcon category={invitation.category} size={56} />
        <Box className="max-w-full">
          <Text className="text-muted">{t('join.invites', { owner })}</Text>
          <Text variant="heading" className="text-2xl">
            {invitation.name}
          </Text>
        </Box>
      </Box>
      <BigAmounts
        testID="invitation-share"
        label={t('join.yourShare')}
        amounts={[{ amountMinor: invitation.shareMinor, currency }]}
      />
      <Card className="gap-3">
        {facts.map(([label, value]) => (
          <Box key={label} className="flex-row flex-wrap justify-between gap-x-4">
            <Text className="text-muted">{label}</Text>
            <Text className="max-w-full font-medium">{value}</Text>
          </Box>
        ))}
      </Card>
      {invitation.email !== email && (
        <Notice message={t('join.otherAddress', { invited: invitation.email, email })} />
      )}
      <Text variant="muted">{t('join.explain', { owner })}</Text>
    </>
  )
}
