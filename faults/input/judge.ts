import assert from 'node:assert/strict'
import { availableParallelism, loadavg } from 'node:os'
import { errorSchema } from '@dueday/api'
import { exchange, type Answer } from '../support/http'
import type { Installation } from '../support/installation'
import type { Route } from './contract'
import { encode } from './encode'

/** In every private text of the account whose records are asked for by others. */
export const PRIVATE_MARK = 'confidential'

const INTERNALS = /\bat \S+ \(\S+:\d+:\d+\)|SQLITE_|\$argon2|violates \w+|syntax error at/
const LONGEST_REFUSAL_BYTES = 10_000
const MOST_TRIES = 5

/** How many times longer everything takes, where more processes are at work than there are cores. */
const crowding = () => Math.max(1, (loadavg()[0] ?? 0) / availableParallelism())

const nameOf = ({ method, path }: Route) => `${method} ${path}`

const shorten = (text = '') =>
  text.length > 300 ? `${text.slice(0, 200)}…${text.slice(-100)}` : text

function problemWith({ status, text }: Answer, route: Route): string | undefined {
  if (status >= 500 || status === 0) return `Answered ${status}`
  if (text.includes(PRIVATE_MARK)) return 'Showed another user’s text'
  if (INTERNALS.test(text)) return 'Showed the server’s internals'
  if (status < 400 || route.path.startsWith('/checkout/')) return undefined
  if (text.length > LONGEST_REFUSAL_BYTES) return 'Sent the input back'
  const isError = text.startsWith('{') && errorSchema.safeParse(JSON.parse(text)).success
  return isError ? undefined : 'Refused without a code and a message'
}

/** Sends requests, and keeps an example of each thing that a route gets wrong. */
export function createJudge(site: Installation, slowMs: number) {
  const problems = new Map<string, Map<string, string>>()
  const statuses = new Map<number, number>()
  const hasAccepted = new Map<string, boolean>()

  function note(route: Route, problem: string, example: string) {
    problems.set(problem, (problems.get(problem) ?? new Map()).set(nameOf(route), example))
  }

  /**
   * A busy machine delays some tries, but slow code delays all. And a server that refuses a request
   * before its end may hang up on the rest before its answer is read.
   */
  async function ask(url: string, init: RequestInit) {
    for (let tries = 1; ; tries += 1) {
      const start = performance.now()
      const answer = await exchange(site, url, init)
      const isSlow = answer.status >= 400 && performance.now() - start > slowMs * crowding()
      if (tries === MOST_TRIES || (!isSlow && answer.status !== 0)) return { ...answer, isSlow }
    }
  }

  return {
    note,

    async send(route: Route, request: unknown, token: string): Promise<Answer> {
      const { url, init } = encode(route, request, token)
      const answer = await ask(url, init)
      const { status, text, isSlow } = answer
      statuses.set(status, (statuses.get(status) ?? 0) + 1)
      hasAccepted.set(nameOf(route), hasAccepted.get(nameOf(route)) || status < 300)
      const problem = problemWith(answer, route) ?? (isSlow && `Took over ${slowMs} ms to refuse`)
      if (problem) note(route, problem, [url, init.body, '→', text].map(shorten).join(' '))
      return answer
    },

    summary() {
      const total = [...statuses.values()].reduce((sum, count) => sum + count)
      const counts = [...statuses].map(([status, count]) => `${status} × ${count}`).sort()
      const refusing = [...hasAccepted].flatMap(([name, accepted]) => (accepted ? [] : name))
      return [
        `${total} requests to ${hasAccepted.size} routes: ${counts.join(', ')}`,
        `Tried only as far as a refusal: ${refusing.join(', ') || 'none'}`,
      ]
    },

    assertNoProblems() {
      const lines = [...problems].flatMap(([problem, examples]) => [
        `${problem}, on ${examples.size} routes:`,
        ...[...examples].slice(0, 8).map(([name, example]) => `  ${name}: ${example}`),
      ])
      assert(lines.length === 0, lines.join('\n'))
    },
  }
}
