import {
  billFields,
  billOf,
  billPrice,
  comingDate,
  includableDate,
  isSeated,
  personName,
  runningDate,
  SPLIT_METHODS,
  type Expense,
  type SplitMethod,
  type SplitView,
} from '@dueday/domain'
import { useLocalSearchParams } from 'expo-router'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CategoryIcon } from '@/entities/category'
import { cycleText, MissingExpense } from '@/entities/entry'
import { useExpense } from '@/entities/expense'
import { useUser } from '@/entities/session'
import { amountsText, useSplitOfExpense } from '@/entities/split'
import { useToday } from '@/shared/clock'
import { dates } from '@/shared/lib/dates'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'
import { Row } from '@/shared/ui/row'
import { SegmentedControl } from '@/shared/ui/segmented-control'
import { StackScreen } from '@/shared/ui/stack-screen'
import { SwitchRow } from '@/shared/ui/switch-row'
import { Text } from '@/shared/ui/text'
import { useLeaveGuard } from '@/shared/ui/use-leave-guard'
import { reviewSplit } from '../model/review'
import { standingsIn } from '../model/standings'
import { useSaveSplit } from '../model/use-save-split'
import { initialValues, type SplitValues } from '../model/values'
import { divideEvenly, MemberList } from './member-list'
import { SaveBar } from './save-bar'

export function SplitSetupScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const expense = useExpense(id)
  const split = useSplitOfExpense(id)
  return expense ? <SplitForm expense={expense} split={split} /> : <MissingExpense />
}

function SplitForm({ expense, split }: { expense: Expense; split?: SplitView }) {
  const { t } = useTranslation('splits')
  const today = useToday()
  const bill = billOf(expense)
  const price = billPrice(bill)
  const isNew = split?.status !== 'running'
  const form = useForm<SplitValues>({ defaultValues: initialValues(split, useUser(), price) })
  const values = useWatch({ control: form.control }) as SplitValues
  const { leaveSheet, allowLeave } = useLeaveGuard(form.formState.isDirty)
  const { save, busy, failure } = useSaveSplit(expense.id, split, allowLeave)

  const review = reviewSplit(values, price, isNew)
  const emails = review.change.members.map(({ email }) => email)
  const seated = split?.seats.filter(isSeated) ?? []
  const removed = seated.filter(({ email }) => !emails.includes(email))
  const invites = emails.slice(1).some((email) => !seated.some((seat) => seat.email === email))
  const running = split
    ? invites && includableDate({ ...split, bill }, emails, today)
    : runningDate(bill, today)
  const includeRunningPeriod = Boolean(running) && values.includeRunningPeriod
  const from = includeRunningPeriod ? running : comingDate(bill, today)

  function handleMethod(method: SplitMethod) {
    form.setValue('method', method, { shouldDirty: true })
    if (method !== 'equal' && values.members.every((member) => member[method] === '')) {
      divideEvenly(form, method, price)
    }
  }

  return (
    <StackScreen
      testID="split-setup"
      title={t(isNew ? 'setup.title' : 'setup.editTitle')}
      backTo={`/expense/${expense.id}`}
      footer={
        <SaveBar
          {...{ review, price, invites, busy, failure }}
          onSave={() => save({ ...review.change, includeRunningPeriod })}
        />
      }
    >
      <Box className="gap-2">
        <Row
          leading={<CategoryIcon category={bill.category} size={48} />}
          title={bill.name}
          subtitle={`${amountsText([price])} · ${cycleText(billFields(bill, today))}`}
        />
        <SegmentedControl
          testID="method"
          label={t('setup.method')}
          options={SPLIT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
          value={values.method}
          onChange={handleMethod}
        />
        <Text variant="muted">{t(`setup.methodHint.${values.method}`)}</Text>
      </Box>
      <MemberList {...{ form, review, price }} standings={standingsIn(split, today)} />
      {removed.length > 0 && (
        <Notice
          tone="warning"
          message={t('setup.removing', { people: removed.map(personName).join(', ') })}
        />
      )}
      <Box>
        {running ? (
          <SwitchRow
            testID="include-running"
            label={t('setup.running')}
            hint={t('setup.runningHint', { date: dates.format(running) })}
            value={includeRunningPeriod}
            onChange={(value) =>
              form.setValue('includeRunningPeriod', value, { shouldDirty: true })
            }
          />
        ) : null}
        {from ? (
          <Text variant="muted">
            {t(isNew ? 'setup.from' : 'setup.fromUnpaid', { date: dates.format(from) })}
          </Text>
        ) : null}
      </Box>
      {leaveSheet}
    </StackScreen>
  )
}
