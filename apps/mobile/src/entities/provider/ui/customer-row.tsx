import type { Subscription } from '@dueday/api'
import { router } from 'expo-router'
import { money } from '@/shared/lib/money'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { customerName, nextStepText } from '../model/texts'
import { StateBadge } from './state-badge'

export function CustomerRow({ customer }: { customer: Subscription }) {
  return (
    <Row
      testID="customer-row"
      title={customerName(customer)}
      subtitle={[customer.planName, nextStepText(customer)].filter(Boolean).join('\n')}
      value={
        <>
          <Text variant="strong" className="pb-1 text-right">
            {money.format(customer.amountMinor, customer.currency)}
          </Text>
          <StateBadge state={customer.state} />
        </>
      }
      onPress={() => router.push(`/customer/${customer.id}`)}
    />
  )
}
