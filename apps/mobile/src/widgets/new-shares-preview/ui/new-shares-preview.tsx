import { billPrice, rosterOf } from '@dueday/domain'
import type { Money } from '@dueday/money'
import { useTranslation } from 'react-i18next'
import { nameFor, useSplitOfExpense } from '@/entities/split'
import { money } from '@/shared/lib/money'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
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
      <Box>
        {rosterOf(split, price).map(({ person, shareMinor }, index) => (
          <Row
            key={person.id}
            title={nameFor(person, split.ownerId)}
            subtitle={
              <Text className="text-sm">
                {t('preview.was', {
                  amount: money.format(before[index]?.shareMinor ?? 0, currency),
                })}
              </Text>
            }
            value={money.format(shareMinor, price.currency)}
          />
        ))}
      </Box>
    </Notice>
  )
}
