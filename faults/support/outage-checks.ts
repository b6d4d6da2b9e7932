import assert from 'node:assert/strict'
import type { Dependency, ErrorBody, Health } from '@dueday/api'
import { exchange, type Answer } from './http'
import type { Installation } from './installation'
import { until } from './until'

// Two for each thing that fails, and room for one that comes and goes.
const MOST_LOG_LINES = 12

export function assertTryLater(answer: Answer, code: string): void {
  assert.equal(answer.status, 503, `Answered ${answer.status}: ${answer.text}`)
  assert.equal((JSON.parse(answer.text) as ErrorBody).code, code)
  // It is undefined for a phone, whose client does not pass headers on.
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

    /** No process ended or flooded its log. Returns the words for the report. */
    assertCalm(): string {
      for (const { child } of processes) assert.equal(child.exitCode ?? child.signalCode, null)
      for (const lines of logs()) {
        assert(
          lines.length <= MOST_LOG_LINES,
          `${lines.length} log lines:\n${lines.slice(0, 8).join('\n')}`,
        )
      }
      return `at most ${Math.max(...logs().map(({ length }) => length))} log lines a process`
    },
  }
}
