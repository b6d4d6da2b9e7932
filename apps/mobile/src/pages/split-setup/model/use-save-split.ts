import type { SplitChange } from '@dueday/api'
import type { SplitView } from '@dueday/domain'
import { router } from 'expo-router'
import { t } from 'i18next'
import { useState } from 'react'
import { changeSplit, createSplit } from '@/entities/split'
import { ApiError } from '@/shared/api'
import { errorMessage } from '@/shared/lib/error-message'
import { goBack } from '@/shared/lib/go-back'
import { showToast } from '@/shared/lib/toasts'

export function useSaveSplit(expenseId: string, split: SplitView | undefined, onSaved: () => void) {
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<string>()
  // After one refusal the owner knows that the split has moved on, and may insist.
  const [version, setVersion] = useState(split?.version)

  async function send(change: SplitChange) {
    if (split?.status === 'running') {
      await changeSplit(split.id, { ...change, version })
      onSaved()
      goBack(`/split/${split.id}`)
    } else {
      const { id } = await createSplit({ ...change, expenseId })
      onSaved()
      router.replace(`/split/${id}`)
    }
    showToast(t('splits:setup.saved'))
  }

  async function save(change: SplitChange) {
    setBusy(true)
    setFailure(undefined)
    await send(change).catch((error: unknown) => {
      const refusal = error instanceof ApiError ? error : undefined
      if (refusal?.code === 'split_changed') setVersion(undefined)
      setFailure(Object.values(refusal?.fields ?? {})[0] ?? errorMessage(error))
    })
    setBusy(false)
  }

  return { save, busy, failure }
}
