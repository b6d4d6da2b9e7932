import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import type { ExpenseSummary } from '@dueday/api'
import { account, type Answer } from '../support/http'
import type { Installation } from '../support/installation'
import type { Random } from '../support/random'
import { FIRST_DUE, phone, restClient, type Edit } from './devices'

const WRITERS = 4
const LONGEST_PAUSE_MS = 40

/** Users who keep editing their bills, half of them on phones and half through REST. */
export async function openWriters(site: Installation, random: Random) {
  const state = { acknowledged: 0, failures: [] as Answer[] }
  const events = new EventEmitter()
  const handleFailure = (answer: Answer) => void state.failures.push(answer)

  async function openWriter(number: number) {
    const owner = await account(site, `writer-${number}@faults.test`, 'signup')
    const save =
      number % 2 ? restClient(owner, handleFailure) : await phone(site, owner, handleFailure)
    const expected = new Map<string, { name: string; paid: boolean }>()

    function nextEdit(untouched: string[]): Edit {
      const kind = random.pick(['add', 'rename', 'pay', 'remove'] as const) ?? 'add'
      const id = kind === 'add' ? undefined : untouched.pop()
      if (!id) return { kind: 'add', id: randomUUID(), name: 'New' }
      return { kind, id, name: kind === 'rename' ? randomUUID() : (expected.get(id)?.name ?? '') }
    }

    return async function writeAndCheck(stop: AbortSignal) {
      // A bill is edited once between checks, so that no later write can hide a lost one.
      const untouched = [...expected.keys()]
      while (!stop.aborted) {
        const edit = nextEdit(untouched)
        await save(edit)
        state.acknowledged += 1
        events.emit('acknowledged')
        const paid = edit.kind === 'pay' || expected.get(edit.id)?.paid === true
        if (edit.kind === 'remove') expected.delete(edit.id)
        else expected.set(edit.id, { name: edit.name, paid })
        await sleep(random.below(LONGEST_PAUSE_MS))
      }
      const stored = (await owner.list<ExpenseSummary>('/expenses')).map(
        ({ id, name, nextDueDate }) => [id, { name, paid: nextDueDate !== FIRST_DUE }] as const,
      )
      assert.deepEqual(new Map(stored), expected, 'An acknowledged write was lost')
    }
  }

  const writers = await Promise.all(Array.from({ length: WRITERS }, (_, n) => openWriter(n)))

  return {
    acknowledged: () => state.acknowledged,

    /** Resolves in the moment that the last of them arrives. */
    async acknowledgements(count: number) {
      const goal = state.acknowledged + count
      while (state.acknowledged < goal) await once(events, 'acknowledged')
    },

    /** Writes while `fault` runs, then checks every write. `fault` sees the failures as they come. */
    async during<Result>(fault: (failures: Answer[]) => Promise<Result>): Promise<Result> {
      state.failures = []
      const stop = new AbortController()
      const [result] = await Promise.all([
        fault(state.failures).finally(() => stop.abort()),
        ...writers.map((write) => write(stop.signal)),
      ])
      return result
    },
  }
}
