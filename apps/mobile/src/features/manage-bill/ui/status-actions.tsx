import type { ExpenseStatus } from '@dueday/domain'
import { t as translate } from 'i18next'
import { useTranslation } from 'react-i18next'
import { editExpense } from '@/entities/expense'
import { showError, showToast } from '@/shared/lib/toasts'
import { Button } from '@/shared/ui/button'
import { Notice } from '@/shared/ui/notice'
import { Box } from '@/shared/ui/primitives'

type Props = { id: string; name: string; status: ExpenseStatus }

async function changeStatus(bill: Props, status: Exclude<ExpenseStatus, 'trial'>) {
  const before = bill.status === 'trial' ? 'active' : bill.status
  try {
    await editExpense(bill.id, { status })
    showToast(translate(`bills:manage.done.${status}`, { name: bill.name }), {
      onUndo: () => editExpense(bill.id, { status: before }),
    })
  } catch (error) {
    showError(error)
  }
}

export function StatusActions(bill: Props) {
  const { t } = useTranslation('bills')
  if (bill.status === 'cancelled') return null
  return (
    <Box className="flex-row flex-wrap gap-2">
      {bill.status !== 'paused' && (
        <Button
          testID="pause"
          variant="secondary"
          className="grow"
          icon="pause"
          label={t('manage.pause')}
          onPress={() => changeStatus(bill, 'paused')}
        />
      )}
      <Button
        testID="cancel-bill"
        variant="secondary"
        className="grow"
        icon="close-circle-outline"
        label={t('manage.cancel')}
        onPress={() => changeStatus(bill, 'cancelled')}
      />
    </Box>
  )
}

export function StoppedNotice(bill: Props) {
  const { t } = useTranslation('bills')
  const { status } = bill
  if (status !== 'paused' && status !== 'cancelled') return null
  return (
    <Notice
      testID="stopped"
      icon={status === 'paused' ? 'pause-circle' : 'close-circle'}
      title={t(`status.${status}`)}
      message={t(`manage.stopped.${status}`)}
    >
      <Button
        small
        testID="resume"
        icon="play"
        label={t('manage.resume')}
        onPress={() => changeStatus(bill, 'active')}
      />
    </Notice>
  )
}
