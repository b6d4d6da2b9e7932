import { t } from 'i18next'
import { cn } from '@/shared/lib/cn'
import { dates } from '@/shared/lib/dates'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Box } from '@/shared/ui/primitives'
import type { Payable } from '../model/payments'

type Props = { entry: Payable; paid: boolean; disabled: boolean; onPress: () => void }

export function PaidTick({ entry, paid, ...props }: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={paid}
      aria-label={t('bills:pay.tick', {
        name: entry.name,
        date: dates.format(entry.date, 'short'),
      })}
      testID={`tick-${entry.refId}`}
      className="-mr-1.5 h-11 w-11 items-center justify-center opacity-100"
      {...props}
    >
      <Box
        className={cn(
          'h-8 w-8 items-center justify-center rounded-full border-[1.5px]',
          paid ? 'border-success bg-success' : 'border-primary',
        )}
      >
        {paid && <Icon name="checkmark" size={18} color="card" />}
      </Box>
    </Pressable>
  )
}
