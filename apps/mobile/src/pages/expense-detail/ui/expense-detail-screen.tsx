import type { CalendarDate } from '@dueday/dates'
import { currentFields, dueDateOn, openDueDates, type Expense } from '@dueday/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MissingExpense } from '@/entities/entry'
import { useExpense } from '@/entities/expense'
import { DeleteBillButton, StatusActions, StoppedNotice } from '@/features/manage-bill'
import { BacklogNotice, DueDateSheet, MarkPaidButton } from '@/features/pay-bill'
import { useToday } from '@/shared/clock'
import { BelowFold } from '@/shared/ui/below-fold'
import { Button } from '@/shared/ui/button'
import { Box } from '@/shared/ui/primitives'
import { StackScreen } from '@/shared/ui/stack-screen'
import { Attachments } from '@/widgets/attachments'
import { SplitStatus } from '@/widgets/split-status'
import { ExpenseFacts } from './expense-facts'
import { ExpenseHeader } from './expense-header'
import { PaymentHistory } from './payment-history'
import { Schedule } from './schedule'

const SCHEDULE_DATES = 6

export function ExpenseDetailScreen() {
  const expense = useExpense(useLocalSearchParams<{ id: string }>().id)
  return expense ? <ExpenseDetail expense={expense} /> : <MissingExpense />
}

function ExpenseDetail({ expense }: { expense: Expense }) {
  const { t } = useTranslation('bills')
  const today = useToday()
  const [chosenDate, setChosenDate] = useState<CalendarDate>()
  const fields = currentFields(expense, today)
  const upcoming = openDueDates(expense, today, SCHEDULE_DATES)
  const chosen = chosenDate && dueDateOn(expense, chosenDate, today)
  const { id, name } = expense

  return (
    <StackScreen
      testID="expense-detail"
      title={t('detail.title')}
      backTo="/expenses"
      actions={
        <Button
          small
          testID="edit"
          variant="ghost"
          icon="pencil"
          label={t('detail.edit')}
          onPress={() => router.push(`/expense/${id}/edit`)}
        />
      }
      footer={upcoming[0] && <MarkPaidButton expense={expense} next={upcoming[0]} />}
    >
      <ExpenseHeader fields={fields} today={today} />
      <StoppedNotice id={id} name={name} status={fields.status} />
      <BacklogNotice expense={expense} today={today} />
      <Schedule upcoming={upcoming} today={today} onChoose={setChosenDate} />
      <BelowFold>
        <SplitStatus expenseId={id} />
        <PaymentHistory expense={expense} today={today} onChoose={setChosenDate} />
        <Attachments expenseId={id} />
        <ExpenseFacts fields={fields} />
        <Box className="gap-2">
          <StatusActions id={id} name={name} status={fields.status} />
          <DeleteBillButton id={id} name={name} />
        </Box>
      </BelowFold>
      {chosen ? (
        <DueDateSheet expense={expense} due={chosen} onClose={() => setChosenDate(undefined)} />
      ) : null}
    </StackScreen>
  )
}
