import type { Settlement } from '@dueday/api'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { IconCircle } from '@/shared/ui/icon'
import { Row } from '@/shared/ui/row'

export function SettlementRow({ settledAt, amountMinor, currency }: Settlement) {
  return (
    <Row
      testID="settlement"
      leading={<IconCircle name="arrow-down" />}
      title={dates.instant(settledAt, 'medium')}
      subtitle={dates.instant(settledAt, 'time')}
      value={money.format(amountMinor, currency)}
    />
  )
}
