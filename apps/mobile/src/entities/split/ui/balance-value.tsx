import type { Money } from '@dueday/money'
import { Fragment } from 'react'
import { Text } from '@/shared/ui/text'
import { amountsText } from '../model/texts'

type Props = { amounts: Money[]; positive: string; negative: string }

/** A balance at the end of a row. The words under each amount say which way it goes. */
export function BalanceValue({ amounts, positive, negative }: Props) {
  return amounts.map((one) => (
    <Fragment key={one.currency}>
      <Text variant="strong">{amountsText([one])}</Text>
      <Text variant="caption">{one.amountMinor > 0 ? positive : negative}</Text>
    </Fragment>
  ))
}
