import { decimalsOf } from '@dueday/money'
import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/shared/ui/text'
import { TextField } from '@/shared/ui/text-field'
import type { SplitValues } from '../model/values'

type Props = {
  control: Control<SplitValues>
  index: number
  method: 'percent' | 'fixed'
  currency: string
  label: string
  person: string
  /** What the typed text comes to, drawn inside the field. */
  share: ReactNode
  error?: string
}

export function WeightField({ control, index, method, currency, person, share, ...props }: Props) {
  const { t } = useTranslation('splits')
  const { field } = useController({ control, name: `members.${index}.${method}` })
  const isPercent = method === 'percent'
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
      trailing={
        <View className="max-w-[65%] flex-row items-center gap-2 pr-3.5">
          <Text className="text-muted">{isPercent ? '% =' : '='}</Text>
          {share}
        </View>
      }
      onChange={field.onChange}
    />
  )
}
