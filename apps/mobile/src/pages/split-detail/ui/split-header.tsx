import { billFields, rosterOf } from '@dueday/domain'
import { totalsByCurrency } from '@dueday/money'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { cycleText } from '@/entities/entry'
import { amountsText, BigAmounts, ownerName } from '@/entities/split'
import { Badge } from '@/shared/ui/badge'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import type { Viewing } from '../model/people'

export function SplitHeader({ split, userId, balances, today }: Viewing) {
  const { t } = useTranslation('splits')
  const bill = billFields(split.bill, today)
  const isOwner = split.ownerId === userId
  const owner = ownerName(split)
  const amounts = isOwner
    ? [...balances.values()].flatMap((balance) => balance.amounts)
    : (balances.get(userId)?.amounts ?? [])
  const going = (sign: number) =>
    totalsByCurrency(amounts.filter((one) => one.amountMinor * sign > 0))
  const own = rosterOf(split).filter(({ person }) => person.userId === userId)

  return (
    <Box className="gap-3">
      <Row
        testID="split-bill"
        chevron={isOwner}
        leading={<CategoryIcon category={bill.category} size={48} />}
        title={bill.name}
        subtitle={`${amountsText([bill])} · ${cycleText(bill)}`}
        onPress={isOwner ? () => router.dismissTo(`/expense/${split.expenseId}`) : undefined}
      />
      <BigAmounts
        testID="split-balance"
        label={isOwner ? t('summary.owedToYou') : t('detail.youOweOwner', { owner })}
        amounts={going(1)}
      />
      <BigAmounts
        testID="split-credit"
        label={isOwner ? t('summary.youOwe') : t('detail.owesYou', { owner })}
        amounts={going(-1)}
      />
      {amounts.length === 0 && (
        <>
          <BigAmounts
            testID="split-own-share"
            label={t('detail.yourShare')}
            amounts={own.map(({ shareMinor }) => ({
              amountMinor: shareMinor,
              currency: bill.currency,
            }))}
          />
          <Badge testID="split-even" tone="success" icon="checkmark" label={t('summary.even')} />
        </>
      )}
    </Box>
  )
}
