import type { MonthAmount } from '@dueday/domain'
import { cn } from '@/shared/lib/cn'
import { dates } from '@/shared/lib/dates'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

const LABEL_WIDTH = 52

type Props = { months: MonthAmount[]; chosen: number; width: number }

/** Names the chosen month and as many others as there is room for. */
export function MonthLabels({ months, chosen, width }: Props) {
  const step = width / months.length
  const every = Math.ceil(LABEL_WIDTH / step)
  return (
    <Box className="min-h-5">
      {months.map(
        ({ month }, index) =>
          width > 0 &&
          (chosen - index) % every === 0 && (
            <Box
              key={month}
              className="absolute"
              style={{ left: (index + 0.5) * step - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
            >
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className={cn('text-center', index === chosen && 'font-semibold text-ink')}
              >
                {dates.format(month, 'monthShort')}
              </Text>
            </Box>
          ),
      )}
    </Box>
  )
}
