import type { MonthAmount } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { dates } from '@/shared/lib/dates'
import { money } from '@/shared/lib/money'
import { Text } from '@/shared/ui/text'
import { axisOf, barDrawing } from '../model/shapes'
import { ChartCanvas } from './chart-canvas'

const HEIGHT = 160
const LABEL_WIDTH = 44

export function BarChart({ months, currency }: { months: MonthAmount[]; currency: string }) {
  const { t } = useTranslation('insights')
  const [width, setWidth] = useState(0)
  const highest = months.reduce((a, b) => (a.amountMinor > b.amountMinor ? a : b))
  const summary = t('months.summary', {
    month: dates.format(highest.month, 'monthYear'),
    amount: money.format(highest.amountMinor, currency),
  })
  const step = width / months.length
  const labelEvery = Math.ceil(LABEL_WIDTH / Math.max(step, 1))

  return (
    <View
      testID="bar-chart"
      accessible
      role="img"
      aria-label={summary}
      className="flex-row gap-2 pt-2 pb-6"
    >
      <View className="-my-2 items-end justify-between">
        {axisOf(months).map((amount) => (
          <Text key={amount} variant="caption" maxFontSizeMultiplier={1.2}>
            {money.format(amount, currency)}
          </Text>
        ))}
      </View>
      <View
        className="flex-1"
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <ChartCanvas {...barDrawing(months, width, HEIGHT)} />}
        {months.map(
          ({ month }, index) =>
            width > 0 &&
            (months.length - 1 - index) % labelEvery === 0 && (
              <Text
                key={month}
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="absolute text-center"
                style={{
                  top: HEIGHT + 6,
                  left: (index + 0.5) * step - LABEL_WIDTH / 2,
                  width: LABEL_WIDTH,
                }}
              >
                {dates.format(month, 'monthShort')}
              </Text>
            ),
        )}
      </View>
    </View>
  )
}
