import type { Invitation } from '@dueday/api'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CategoryIcon } from '@/entities/category'
import { cycleText } from '@/entities/entry'
import { useUser } from '@/entities/session'
import { amountsText, BigAmounts } from '@/entities/split'
import { dates } from '@/shared/lib/dates'
import { Card } from '@/shared/ui/card'
import { Notice } from '@/shared/ui/notice'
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
      <View className="items-start gap-3">
        <CategoryIcon category={invitation.category} size={56} />
        <View className="max-w-full">
          <Text className="text-muted">{t('join.invites', { owner })}</Text>
          <Text variant="heading" className="text-2xl">
            {invitation.name}
          </Text>
        </View>
      </View>
      <BigAmounts
        testID="invitation-share"
        label={t('join.yourShare')}
        amounts={[{ amountMinor: invitation.shareMinor, currency }]}
      />
      <Card className="gap-3">
        {facts.map(([label, value]) => (
          <View key={label} className="flex-row flex-wrap justify-between gap-x-4">
            <Text className="text-muted">{label}</Text>
            <Text className="max-w-full font-medium">{value}</Text>
          </View>
        ))}
      </Card>
      {invitation.email !== email && (
        <Notice message={t('join.otherAddress', { invited: invitation.email, email })} />
      )}
      <Text variant="muted">{t('join.explain', { owner })}</Text>
    </>
  )
}
