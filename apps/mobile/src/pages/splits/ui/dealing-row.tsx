import { personName } from '@dueday/domain'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { Avatar, BalanceValue, type Dealing } from '@/entities/split'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Sheet } from '@/shared/ui/sheet'
import { Text } from '@/shared/ui/text'

export function DealingRow({ dealing: { person, amounts, splits } }: { dealing: Dealing }) {
  const { t } = useTranslation('splits')
  const [open, setOpen] = useState(false)
  const name = personName(person)
  const ways = { positive: t('list.owesYou'), negative: t('list.youOwe') }
  const only = splits.length === 1 ? splits[0] : undefined

  function handleOpen(id: string) {
    setOpen(false)
    router.push(`/split/${id}`)
  }

  return (
    <>
      <Row
        testID={`balance-${person.email}`}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={
          <Text variant="muted" numberOfLines={2}>
            {splits.map(({ split }) => split.bill.name).join(', ')}
          </Text>
        }
        value={
          amounts.length > 0 ? <BalanceValue amounts={amounts} {...ways} /> : t('summary.even')
        }
        onPress={() => (only ? handleOpen(only.split.id) : setOpen(true))}
      />
      <Sheet testID="dealing-sheet" open={open} title={name} onClose={() => setOpen(false)}>
        <Box>
          {splits.map(({ split, amounts: own }) => (
            <Row
              chevron
              key={split.id}
              leading={<CategoryIcon category={split.bill.category} />}
              title={split.bill.name}
              value={<BalanceValue amounts={own} {...ways} />}
              onPress={() => handleOpen(split.id)}
            />
          ))}
        </Box>
      </Sheet>
    </>
  )
}
