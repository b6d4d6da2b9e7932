import assert from 'node:assert/strict'
import { ApiError, createApiClient, unwrap } from '@dueday/api'
import { billFields } from '@dueday/sync/testing'
import { openDevice } from '../../backend/src/testing/device'
import type { Account, Answer } from '../support/http'
import type { Installation } from '../support/installation'
import { until } from '../support/until'

/** So far ahead that these bills raise no alerts. */
export const FIRST_DUE = '2090-01-01'

export interface Edit {
  kind: 'add' | 'rename' | 'pay' | 'remove'
  id: string
  name: string
}

/** Resolves once the server has acknowledged the edit, after as many tries as that takes. */
export type Save = (edit: Edit) => Promise<void>

type OnFailure = (answer: Answer) => void

export function restClient(owner: Account, onFailure: OnFailure): Save {
  return async ({ kind, id, name }) => {
    const path = `/expenses/${id}`
    const send = {
      add: () =>
        owner.send('POST', '/expenses', { ...billFields({ name, startDate: FIRST_DUE }), id }),
      rename: () => owner.send('PATCH', path, { name }),
      pay: () => owner.send('PUT', `${path}/payments/${FIRST_DUE}`, { state: 'paid' }),
      remove: () => owner.send('DELETE', path),
    }[kind]
    await until('a write to be accepted', async () => {
      const answer = await send()
      // A deletion whose reply was lost finds nothing the second time.
      if (answer.status === 404 && kind === 'remove') return true
      assert([0, 200, 201, 204, 503].includes(answer.status), `${kind}: ${answer.text}`)
      if (answer.status === 0 || answer.status === 503) return onFailure(answer)
      return true
    })
  }
}

/** The app's own store, sync engine and API client. */
export async function phone(
  site: Installation,
  { user, token }: Account,
  onFailure: OnFailure,
): Promise<Save> {
  const api = () => createApiClient({ baseUrl: site.url(), token: () => token })
  const device = await openDevice({
    user,
    now: site.clock.now,
    sync: (body) => unwrap(api().POST('/sync', { body })),
  })

  function handleFailure(error: unknown) {
    if (!(error instanceof ApiError && error.isUnreachable)) throw error
    assert.equal(device.state().waiting.length, 1, 'A failed sync took the edit from the queue')
    onFailure({ status: error.status, text: JSON.stringify({ code: error.code }) })
  }

  return async ({ kind, id, name }) => {
    const fields = billFields({ name, startDate: FIRST_DUE })
    await {
      add: () => device.replica().edit({ kind: 'create', expenseId: id, fields }),
      rename: () => device.change(id, { name }),
      pay: () => device.mark(id, FIRST_DUE),
      remove: () => device.remove(id),
    }[kind]()
    await until('a phone to sync', () => device.sync().then(() => true, handleFailure))
    assert.deepEqual(device.state().refused, [])
    assert.equal(
      device.fields(id)?.name,
      kind === 'remove' ? undefined : name,
      'A phone lost an edit',
    )
  }
}
