import { monthOf } from '@dueday/dates'
import type { BudgetScope } from '@dueday/domain'
import { zodResolver } from '@hookform/resolvers/zod'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { saveBudget, useBudget, useSpending } from '@/entities/budget'
import { useCategoryOptions } from '@/entities/category'
import { useToday } from '@/shared/clock'
import { dates } from '@/shared/lib/dates'
import { fieldProps, submitForm } from '@/shared/lib/forms'
import { goBack } from '@/shared/lib/go-back'
import { money } from '@/shared/lib/money'
import { showToast } from '@/shared/lib/toasts'
import { useIsCramped } from '@/shared/lib/use-is-cramped'
import { FormSubmit } from '@/shared/ui/form-submit'
import { MoneyField } from '@/shared/ui/money-field'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Section } from '@/shared/ui/section'
import { StackScreen } from '@/shared/ui/stack-screen'
import { Text } from '@/shared/ui/text'
import { useLeaveGuard } from '@/shared/ui/use-leave-guard'
import { limitsSchema, limitTexts } from '../model/limits-form'
import { RemoveBudgetButton } from './remove-budget-button'

export function BudgetForm({ currency }: { currency: string }) {
  const { t } = useTranslation('budget')
  const month = monthOf(useToday())
  const budget = useBudget()
  const categories = useCategoryOptions()
  const { byScope } = useSpending(currency)
  const form = useForm({
    resolver: zodResolver(limitsSchema(currency)),
    defaultValues: limitTexts(budget?.currency === currency ? budget : undefined),
  })
  const { leaveSheet, allowLeave } = useLeaveGuard(form.formState.isDirty)

  const isCramped = useIsCramped()

  function leave(done: 'saved' | 'removed') {
    allowLeave()
    goBack()
    showToast(t(`editor.${done}`))
  }

  const handleSubmit = submitForm(form, (limits) =>
    saveBudget(month, limits).then(() => leave('saved')),
  )

  const limitField = (scope: BudgetScope, label: string) => (
    <Controller
      control={form.control}
      name={scope}
      render={(controller) => (
        <MoneyField
          {...fieldProps(controller)}
          {...(scope !== 'total' && { placeholder: t('editor.noLimit') })}
          testID={`limit-${scope}`}
          label={label}
          currency={currency}
          hint={t('editor.due', { amount: money.format(byScope[scope].projectedMinor, currency) })}
          onSubmitEditing={handleSubmit}
        />
      )}
    />
  )

  return (
    <StackScreen
      testID="budget-screen"
      title={t('editor.title')}
      footer={
        <FormSubmit
          control={form.control}
          testID="save-budget"
          label={t('editor.save')}
          onPress={handleSubmit}
        />
      }
    >
      {budget && budget.currency !== currency && (
        <Notice message={t('editor.otherCurrency', { before: budget.currency, currency })} />
      )}
      <Text variant="muted">{t('editor.applies', { month: dates.format(month, 'month') })}</Text>
      {limitField('total', t('editor.total'))}
      <Section title={t('editor.categories')}>
        {categories.map(({ value, label, leading }) => (
          <Box key={value} className="flex-row gap-3">
            {!isCramped && <Box className="pt-9">{leading}</Box>}
            <Box className="flex-1">{limitField(value, label)}</Box>
          </Box>
        ))}
      </Section>
      <RemoveBudgetButton
        month={month}
        offered={Boolean(budget)}
        onRemoved={() => leave('removed')}
      />
      {leaveSheet}
    </StackScreen>
  )
}
