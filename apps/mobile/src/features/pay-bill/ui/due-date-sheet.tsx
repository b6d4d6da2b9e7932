import type { DueDate, Expense, PaymentState } from '@dueday/domain'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { dates } from '@/shared/lib/dates'
import { money, readAmount } from '@/shared/lib/money'
import { showError } from '@/shared/lib/toasts'
import { Button } from '@/shared/ui/button'
import { MoneyField } from '@/shared/ui/money-field'
import { Box } from '@/shared/ui/primitives'
import { Sheet } from '@/shared/ui/sheet'
import { correctAmount, payableOf, setDueState } from '../model/payments'

type Props = { expense: Expense; due: DueDate; onClose: () => void }

/** All that can be done to one due date. */
export function DueDateSheet({ expense, due, onClose }: Props) {
  const { t } = useTranslation('bills')
  const [text, setText] = useState(() => money.input(due.amountMinor, due.currency))
  const [error, setError] = useState<string>()
  const payable = payableOf(expense, due)
  const reading = readAmount(text, due.currency)
  const isEdited = !reading.ok || reading.amountMinor !== due.amountMinor

  const finish = (saving: Promise<void>) => saving.then(onClose, showError)
  const handleMark = (state: PaymentState) => finish(setDueState(payable, state))

  function withAmount(save: (amountMinor: number) => Promise<void>) {
    if (reading.ok) void finish(save(reading.amountMinor))
    else setError(reading.message)
  }

  function handleType(typed: string) {
    setText(typed)
    setError(undefined)
  }

  return (
    <Sheet open testID="due-sheet" title={dates.format(due.date)} onClose={onClose}>
      {due.state !== 'skipped' && (
        <MoneyField
          selectTextOnFocus
          testID="due-amount"
          label={t('pay.amount')}
          currency={due.currency}
          value={text}
          error={error}
          onChange={handleType}
        />
      )}
      <Box className="gap-2">
        {due.state === 'due' && (
          <Button
            testID="due-pay"
            icon="checkmark"
            label={t('pay.markPaid')}
            onPress={() => withAmount((amount) => setDueState(payable, 'paid', amount))}
          />
        )}
        {due.state !== 'skipped' && (
          <Button
            testID="due-correct"
            variant={due.state === 'paid' ? 'primary' : 'secondary'}
            label={t('pay.saveAmount')}
            disabled={!isEdited}
            onPress={() => withAmount((amount) => correctAmount(payable, amount))}
          />
        )}
        {due.state === 'due' ? (
          <Button
            testID="due-skip"
            variant="ghost"
            label={t('pay.skip')}
            onPress={() => handleMark('skipped')}
          />
        ) : (
          <Button
            testID="due-reopen"
            variant="secondary"
            icon="arrow-undo"
            label={t(due.state === 'paid' ? 'pay.markUnpaid' : 'pay.unskip')}
            onPress={() => handleMark('due')}
          />
        )}
      </Box>
    </Sheet>
  )
}
