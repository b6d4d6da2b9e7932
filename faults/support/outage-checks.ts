import assert from 'node:assert/strict'
import type { Dependency, ErrorBody, Health } from '@dueday/api'
import { exchange, type Answer } from './http'
import type { Installation } from './installation'
import { until } from './until'

const codeOf = ({ text }: Answer) => (JSON.parse(text) as ErrorBody).code

export function assertTryLater(answer: Answer, ...codes: string[]): void {
  assert.equal(answer.status, 503, `Answered ${answer.status}: ${answer.text}`)
  assert(codes.includes(codeOf(answer)), answer.text)
  // The app's client does not pass the header on.
  assert.notEqual(answer.retryAfter, null, 'A 503 came without Retry-After')
}

export const health = (site: Installation) => exchange(site, '/health')

export function untilHealthy(site: Installation) {
  return until('/health to report nothing failing', async () => {
    const { status, text } = await health(site)
    return status === 200 && (JSON.parse(text) as Health).failing.length === 0
  })
}

/** What each process logs from now on. */
export function watchLog({ processes }: Installation) {
  const starts = processes.map(({ lines }) => lines.length)
  const logs = () => processes.map(({ lines }, place) => lines.slice(starts[place]))

  return {
    untilReported: (dependency: Dependency) =>
      until(`the log to name the ${dependency} outage`, () =>
        logs()
          .flat()
          .some((line) => line.includes(`"failing":"${dependency}"`)),
      ),

    /** No process ended or flooded its log. Returns the most lines that one wrote. */
    assertCalm(mostLines: number): number {
      for (const { child } of processes) assert.equal(child.exitCode ?? child.signalCode, null)
      for (const lines of logs()) {
        assert(
          lines.length <= mostLines,
          `${lines.length} log lines:\n${lines.slice(0, 8).join('\n')}`,
        )
      }
      return Math.max(...logs().map(({ length }) => length))
    },
  }
}
