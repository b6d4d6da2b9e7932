import { emailSchema } from '@dueday/api'
import type { SplitMethod } from '@dueday/domain'
import { useState } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/entities/split'
import { cn } from '@/shared/lib/cn'
import { money } from '@/shared/lib/money'
import { IconButton } from '@/shared/ui/icon-button'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { TextField } from '@/shared/ui/text-field'
import type { MemberReview } from '../model/review'
import type { SplitValues } from '../model/values'
import { WeightField } from './weight-field'

type Props = {
  control: Control<SplitValues>
  index: number
  /** `null` for someone who is being added. */
  name: string | null
  method: SplitMethod
  currency: string
  /** Whether they have paid. */
  standing?: string
  review: MemberReview | undefined
  onEmailDone: () => void
  onRemove: () => void
}

export function MemberFields(props: Props) {
  const { control, index, name, method, currency, standing, review, onEmailDone, onRemove } = props
  const { t } = useTranslation('splits')
  const { field } = useController({ control, name: `members.${index}.email` })
  // An address is unfinished while it is first typed, which is no mistake yet.
  const [wasLeft, setWasLeft] = useState(field.value !== '')
  const isJudged = wasLeft || emailSchema.safeParse(field.value).success
  const isNew = name === null
  const person = index === 0 ? t('you') : (name ?? field.value)
  const shareMinor = review?.shareMinor ?? null

  const share = shareMinor === null ? null : money.format(shareMinor, currency)
  const removeButton = index > 0 && (
    <IconButton
      testID={`remove-${index}`}
      icon="close"
      color="muted"
      label={person ? t('setup.remove', { person }) : t('setup.removeBlank')}
      onPress={onRemove}
    />
  )
  const removeSlot = <Box className="-mx-2 w-11">{!isNew && removeButton}</Box>

  function handleBlur() {
    setWasLeft(true)
    onEmailDone()
  }

  return (
    <Box
      className={cn(
        isNew && 'pt-3',
        isNew && share === null && 'pb-2.5',
        index > 0 && 'border-t border-subtle',
      )}
    >
      {isNew && (
        <TextField
          ref={field.ref}
          testID={`email-${index}`}
          label={t('setup.email')}
          placeholder={t('setup.emailExample')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={field.value}
          error={isJudged ? review?.emailError : undefined}
          trailing={removeButton}
          onChange={field.onChange}
          onBlur={handleBlur}
        />
      )}
      {method === 'equal' ? (
        share !== null && (
          <Row
            leading={!isNew && <Avatar name={name} />}
            title={isNew ? t('setup.fixed') : person}
            subtitle={standing}
            value={
              <Text testID={`share-${index}`} variant="strong">
                {share}
              </Text>
            }
            action={removeSlot}
          />
        )
      ) : (
        <Box className="flex-row gap-3 py-3">
          <WeightField
            key={method}
            {...{ control, index, method, currency, person, share }}
            label={isNew ? t(`setup.${method}`) : person}
            standing={standing}
            error={review?.weightError}
          />
          <Box className="pt-7">{removeSlot}</Box>
        </Box>
      )}
    </Box>
  )
}
