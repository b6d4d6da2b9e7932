import { billPrice, rosterOf } from '@dueday/domain'
import type { Money } from '@dueday/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { nameFor, useSplitOfExpense } from '@/entities/split'
import { money } from '@/shared/lib/money'
import { Notice } from '@/shared/ui/notice'
import { Text } from '@/shared/ui/text'

export function NewSharesPreview({ expenseId, ...price }: Money & { expenseId: string }) {
  const { t } = useTranslation('splits')
  const split = useSplitOfExpense(expenseId)
  if (split?.status !== 'running') return null
  const before = rosterOf(split)
  const { currency } = billPrice(split.bill)

  return (
    <Notice
      testID="new-shares"
      icon="people"
      title={t('preview.title')}
      message={t('preview.hint')}
    >
      {rosterOf(split, price).map(({ person, shareMinor }, index) => (
        <View key={person.id} className="flex-row items-center gap-3">
          <Text numberOfLines={1} className="min-w-0 flex-1">
            {nameFor(person, split.ownerId)}
          </Text>
          <View className="items-end">
            <Text variant="strong">{money.format(shareMinor, price.currency)}</Text>
            <Text className="text-xs">
              {t('preview.was', { amount: money.format(before[index]?.shareMinor ?? 0, currency) })}
            </Text>
          </View>
        </View>
      ))}
    </Notice>
  )
}
