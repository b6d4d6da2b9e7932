import type { CurrencyFigures } from '@dueday/api'
import { cn } from '@/shared/lib/cn'
import { dates } from '@/shared/lib/dates'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'

const HEIGHT = 96

/** Hidden from screen readers, since the rows under it give the same figures. */
export function RevenueBars({ months }: { months: CurrencyFigures['revenueByMonth'] }) {
  const best = Math.max(...months.map(({ amountMinor }) => amountMinor))
  const ends = months.filter((_, index) => index === 0 || index === months.length - 1)
  return (
    <Box aria-hidden className="gap-1.5 border-b border-subtle py-3">
      <Box className="flex-row items-end gap-1.5">
        {months.map(({ month, amountMinor }, index) => (
          <Box
            key={month}
            className={cn(
              'min-h-0.5 flex-1 rounded-[5px] bg-primary',
              index === months.length - 1 && 'opacity-50',
              amountMinor === 0 && 'bg-border',
            )}
            style={{ height: (amountMinor / best) * HEIGHT }}
          />
        ))}
      </Box>
      <Box className="flex-row justify-between">
        {ends.map(({ month }) => (
          <Text key={month} variant="caption">
            {dates.format(month, 'monthShort')}
          </Text>
        ))}
      </Box>
    </Box>
  )
}
