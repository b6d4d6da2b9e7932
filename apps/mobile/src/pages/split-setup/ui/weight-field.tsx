import { decimalsOf } from '@dueday/money'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Box } from '@/shared/ui/primitives'
import { Text } from '@/shared/ui/text'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { TextField } from '@/shared/ui/text-field'
import type { SplitValues } from '../model/values'

type Props = {
  control: Control<SplitValues>
  index: number
  method: 'percent' | 'fixed'
  currency: string
  label: string
  person: string
  /** What the typed text comes to. */
  share: string | null
  standing?: string
  error?: string
}

/** A longer amount would crowd out the typed text, and goes under the field. */
const LONGEST_INSIDE = 9

export function WeightField({
  control,
  index,
  method,
  currency,
  person,
  share,
  standing,
  ...props
}: Props) {
  const { t } = useTranslation('splits')
  const { field } = useController({ control, name: `members.${index}.${method}` })
  const isPercent = method === 'percent'
  const inside = !useIsCramped() && share && share.length <= LONGEST_INSIDE ? share : null
  return (
    <TextField
      {...props}
      selectTextOnFocus
      testID={`weight-${index}`}
      className="min-w-0 flex-1"
      aria-label={`${t(`setup.${method}`)}, ${person}`}
      inputMode={isPercent || decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      value={field.value}
      hint={[!inside && share, standing].filter(Boolean).join(' · ')}
      trailing={
        <Box className="flex-row items-center gap-2 pr-3.5">
          <Text className="text-muted">
            {[isPercent && '%', inside && '='].filter(Boolean).join(' ')}
          </Text>
          <Text variant="strong">{inside}</Text>
        </Box>
      }
      onChange={field.onChange}
    />
  )
}
