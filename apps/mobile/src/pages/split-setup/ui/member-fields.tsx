import { emailSchema } from '@dueday/api'
import type { SplitMethod } from '@dueday/domain'
import { decimalsOf } from '@dueday/money'
import { useState } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/entities/split'
import { cn } from '@/shared/lib/cn'
import { money } from '@/shared/lib/money'
import { IconButton } from '@/shared/ui/icon-button'
import { Text } from '@/shared/ui/text'
import { TextField } from '@/shared/ui/text-field'
import type { MemberReview } from '../model/review'
import type { SplitValues } from '../model/values'

type Props = {
  control: Control<SplitValues>
  index: number
  name: string | null
  method: SplitMethod
  currency: string
  review: MemberReview | undefined
  onEmailDone: () => void
  onRemove: () => void
}

export function MemberFields(props: Props) {
  const { control, index, name, method, currency, review, onEmailDone, onRemove } = props
  const { t } = useTranslation('splits')
  const { field } = useController({ control, name: `members.${index}.email` })
  // An address is unfinished while it is first typed, which is no mistake yet.
  const [wasLeft, setWasLeft] = useState(field.value !== '')
  const person = index === 0 ? t('you') : (name ?? field.value)
  const shareMinor = review?.shareMinor ?? null
  const share = (
    <Text testID={`share-${index}`} variant="strong" className="shrink text-right">
      {shareMinor === null ? '' : money.format(shareMinor, currency)}
    </Text>
  )
  const removeButton = index > 0 && (
    <IconButton
      testID={`remove-${index}`}
      icon="close"
      color="muted"
      className="-mr-2"
      label={person ? t('setup.remove', { person }) : t('setup.removeBlank')}
      onPress={onRemove}
    />
  )

  function handleBlur() {
    setWasLeft(true)
    onEmailDone()
  }

  return (
    <View className={cn('gap-2 py-3', index > 0 && 'border-t border-subtle')}>
      {name === null ? (
        <TextField
          ref={field.ref}
          testID={`email-${index}`}
          label={t('setup.email')}
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={field.value}
          error={
            wasLeft || emailSchema.safeParse(field.value).success ? review?.emailError : undefined
          }
          trailing={<View className="pr-2">{removeButton}</View>}
          onChange={field.onChange}
          onBlur={handleBlur}
        />
      ) : (
        <View className="flex-row items-center gap-3">
          <Avatar name={name} />
          <Text numberOfLines={2} className="flex-1 font-medium">
            {person}
          </Text>
          {method === 'equal' && share}
          {removeButton}
        </View>
      )}
      {method !== 'equal' && (
        <WeightField
          key={method}
          {...{ control, index, method, currency, person, share }}
          error={review?.weightError}
        />
      )}
      {method === 'equal' && name === null && shareMinor !== null && (
        <View className="flex-row justify-between gap-3">
          <Text className="text-muted">{t('setup.amount')}</Text>
          {share}
        </View>
      )}
    </View>
  )
}

type WeightProps = Pick<Props, 'control' | 'index' | 'currency'> & {
  method: 'percent' | 'fixed'
  person: string
  share: React.ReactNode
  error?: string
}

function WeightField({ control, index, method, currency, person, share, error }: WeightProps) {
  const { t } = useTranslation('splits')
  const { field } = useController({ control, name: `members.${index}.${method}` })
  const isPercent = method === 'percent'
  const label = t(isPercent ? 'setup.percent' : 'setup.amount')
  return (
    <TextField
      selectTextOnFocus
      testID={`weight-${index}`}
      label={label}
      aria-label={`${label}, ${person}`}
      inputMode={isPercent || decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      value={field.value}
      error={error}
      trailing={
        <View className="max-w-[65%] flex-row items-center gap-3 pr-3.5">
          <Text className="text-muted">{isPercent ? '%' : '='}</Text>
          {share}
        </View>
      }
      onChange={field.onChange}
    />
  )
}
