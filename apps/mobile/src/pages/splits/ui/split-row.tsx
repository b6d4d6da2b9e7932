import { billPrice, rosterOf, type SplitView } from '@dueday/domain'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { useUser } from '@/entities/session'
import { ownerName } from '@/entities/split'
import { money } from '@/shared/lib/money'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

export function SplitRow({ split }: { split: SplitView }) {
  const { t } = useTranslation('splits')
  const user = useUser()
  const roster = split.status === 'running' ? rosterOf(split) : []
  const own = roster.find(({ person }) => person.userId === user.id)
  const whoPays =
    split.ownerId === user.id
      ? t('list.yours', { people: t('people', { count: roster.length }) })
      : t('list.theirs', { owner: ownerName(split) })

  return (
    <Row
      testID="split-row"
      leading={<CategoryIcon category={split.bill.category} />}
      title={split.bill.name}
      subtitle={own ? whoPays : t('list.ended')}
      value={
        own && (
          <>
            <Text variant="strong">
              {money.format(own.shareMinor, billPrice(split.bill).currency)}
            </Text>
            <Text variant="caption">{t('list.yourShare')}</Text>
          </>
        )
      }
      onPress={() => router.push(`/split/${split.id}`)}
    />
  )
}
