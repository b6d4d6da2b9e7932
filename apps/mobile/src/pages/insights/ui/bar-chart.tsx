import type { MonthAmount } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
// oxlint-disable-next-line no-restricted-imports -- a Box neither measures itself nor places a tap
import { View, type GestureResponderEvent } from 'react-native'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Text } from '@/shared/ui/text'
import { axisTop, barDrawing } from '../model/shapes'
import { ChartCanvas } from './chart-canvas'
import { MonthLabels } from './month-labels'

const HEIGHT = 140

type Props = {
  months: MonthAmount[]
  currency: string
  chosen: number
  onChoose: (index: number) => void
}

/** One wide target, since a bar is narrower than a thumb. A tap chooses the month under it. */
export function BarChart({ months, currency, chosen, onChoose }: Props) {
  const { t } = useTranslation('insights')
  const [width, setWidth] = useState(0)
  const highest = months.reduce((a, b) => (a.amountMinor > b.amountMinor ? a : b))
  const summary = t('months.summary', {
    month: dates.format(highest.month, 'monthYear'),
    amount: money.format(highest.amountMinor, currency),
  })

  function handleTap({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX / width) * months.length)
    if (months[index]) onChoose(index)
  }

  return (
    <View
      testID="bar-chart"
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
    >
      <View pointerEvents="none" className="gap-1">
        <Text variant="caption" className="text-right">
          {money.format(axisTop(months), currency)}
        </Text>
        <View style={{ height: HEIGHT }}>
          {width > 0 && <ChartCanvas {...barDrawing(months, chosen, { width, height: HEIGHT })} />}
        </View>
        <MonthLabels months={months} chosen={chosen} width={width} />
      </View>
    </View>
  )
}
