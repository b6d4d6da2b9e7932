import { MAX_SPLIT_PEOPLE, parsePercent } from '@dueday/domain'
import type { Money } from '@dueday/money'
import { useFieldArray, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Box } from '@/shared/ui/primitives'
import { Section } from '@/shared/ui/section'
import { Text } from '@/shared/ui/text'
import type { Review } from '../model/review'
import { addressesIn, evenTexts, newMember, weightText, type SplitValues } from '../model/values'
import { MemberFields } from './member-fields'

type Form = UseFormReturn<SplitValues>

export function divideEvenly(form: Form, method: 'percent' | 'fixed', price: Money) {
  const members = form.getValues('members')
  const named = members.filter(({ email }) => email.trim() !== '')
  const texts = evenTexts(method, named.length, price)
  for (const [index, member] of members.entries()) {
    form.setValue(`members.${index}.${method}`, texts[named.indexOf(member)] ?? '', {
      shouldDirty: true,
    })
  }
}

type Props = { form: Form; review: Review; price: Money; standings: Map<string, string> }

export function MemberList({ form, review, price, standings }: Props) {
  const { t } = useTranslation('splits')
  const { control } = form
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'members' })
  const { method } = review.change
  const room = MAX_SPLIT_PEOPLE - fields.length
  const owner = review.change.members[0]
  const withRest = (owner?.shareMinor ?? parsePercent(String(owner?.percent)) ?? 0) + review.left

  function handleEmailDone(index: number) {
    const [first, ...others] = addressesIn(form.getValues(`members.${index}.email`))
    if (!first || others.length > room) return
    form.setValue(`members.${index}.email`, first)
    if (others.length > 0)
      insert(
        index + 1,
        others.map((email) => newMember(email)),
        { shouldFocus: false },
      )
  }

  return (
    <Section title={t('setup.people')}>
      <Card rows>
        {fields.map(({ id, name, email }, index) => (
          <MemberFields
            key={id}
            {...{ control, index, name, method }}
            currency={price.currency}
            standing={standings.get(email)}
            review={review.members[index]}
            onEmailDone={() => handleEmailDone(index)}
            onRemove={() => remove(index)}
          />
        ))}
      </Card>
      {room > 0 ? (
        <Button
          testID="add-person"
          variant="secondary"
          icon="person-add-outline"
          label={t('setup.add')}
          onPress={() => append(newMember(), { focusName: `members.${fields.length}.email` })}
        />
      ) : (
        <Text variant="muted">{t('problems.tooManyPeople', { max: MAX_SPLIT_PEOPLE })}</Text>
      )}
      {method !== 'equal' && (
        <Box className="flex-row flex-wrap justify-center">
          <Button
            small
            testID="divide-evenly"
            variant="ghost"
            label={t('setup.evenly')}
            onPress={() => divideEvenly(form, method, price)}
          />
          {review.left !== 0 && withRest >= 0 && (
            <Button
              small
              testID="take-rest"
              variant="ghost"
              label={t('setup.takeRest')}
              onPress={() =>
                form.setValue(`members.0.${method}`, weightText(method, withRest, price.currency), {
                  shouldDirty: true,
                })
              }
            />
          )}
        </Box>
      )}
    </Section>
  )
}
