import type { Money } from '@dueday/money'
import { View } from 'react-native'
import { Text } from '@/shared/ui/text'
import { amountsText } from '../model/texts'

type Props = { label: string; amounts: Money[]; testID: string }

const LONGEST_FIGURE = 11

/** A screen's one big figure, with a line for each currency. */
export function BigAmounts({ label, amounts, testID }: Props) {
  if (amounts.length === 0) return null
  const texts = amounts.map((one) => amountsText([one]))
  const isLong = texts.some((text) => text.length > LONGEST_FIGURE)
  return (
    <View testID={testID} className="max-w-full">
      <Text className="text-muted">{label}</Text>
      {texts.map((text) => (
        <Text key={text} variant="figure" className={isLong ? 'text-2xl' : undefined}>
          {text}
        </Text>
      ))}
    </View>
  )
}
