// `npm run faults -- [scenario…] [--short] [--seed N] [--database sqlite|postgres]`
import { randomInt } from 'node:crypto'
import { parseArgs } from 'node:util'
import pMap from 'p-map'
import { z } from 'zod'
import { badInput } from './scenarios/bad-input'
import { databaseOutages } from './scenarios/database-outages'
import { fullDisk } from './scenarios/full-disk'
import { hangingServices } from './scenarios/hanging-services'
import { kills } from './scenarios/kills'
import { buildServer } from './support/installation'
import { createRandom } from './support/random'
import { DATABASES, type DatabaseKind, type Scenario } from './support/scenario'

const SCENARIOS = [hangingServices, databaseOutages, kills, badInput, fullDisk]
const SHORT_SEED = 1

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { short: { type: 'boolean' }, seed: { type: 'string' }, database: { type: 'string' } },
})
const { data: options, error } = z
  .object({
    scenarios: z.array(z.enum(SCENARIOS.map(({ name }) => name))),
    short: z.boolean().default(false),
    seed: z.coerce.number().int().optional(),
    database: z.enum(DATABASES).optional(),
  })
  .safeParse({ ...values, scenarios: positionals })
if (error) {
  console.error(z.prettifyError(error))
  process.exit(2)
}
const { scenarios, database: chosenDatabase, short } = options
const { seed = short ? SHORT_SEED : randomInt(1_000_000) } = options

const secondsSince = (start: number) => `${Math.round((performance.now() - start) / 1000)} s`
const cleanUps = new Set<() => unknown>()

async function cleanUp(steps: (() => unknown)[]) {
  for (const step of steps.toReversed()) if (cleanUps.delete(step)) await step()
}

async function attempt({ name, run }: Scenario, database: DatabaseKind) {
  const start = performance.now()
  const lines: string[] = []
  const steps: (() => unknown)[] = []
  let outcome = 'passed'
  function end(how: string, why: string) {
    outcome = how
    lines.push(why)
  }
  await run({
    database,
    short,
    seed,
    random: createRandom(seed),
    report: (line) => lines.push(line),
    skip: (reason) => end('skipped', reason),
    defer: (step) => cleanUps.add(step) && steps.push(step),
  }).catch((failure: Error) => end('FAILED', String(failure.stack)))
  await cleanUp(steps)
  console.log(
    [`${name} on ${database} ${outcome} in ${secondsSince(start)}`, ...lines].join('\n  '),
  )
  return outcome
}

// A cluster or a mount would outlive this process.
for (const event of ['SIGINT', 'SIGTERM', 'uncaughtException']) {
  process.once(event, (cause) => {
    console.error(cause)
    void cleanUp([...cleanUps]).finally(() => process.exit(1))
  })
}

function databasesFor({ name, databases = DATABASES, shortOn }: Scenario) {
  if (scenarios.length > 0 && !scenarios.includes(name)) return []
  const only = chosenDatabase ?? (short ? shortOn : undefined)
  return databases.filter((database) => !only || database === only)
}

console.log(`Seed ${seed}`)
await buildServer()
const runs = SCENARIOS.flatMap((scenario) =>
  databasesFor(scenario).map((database) => () => attempt(scenario, database)),
)
// Much of a run is spent waiting for time-outs, so several share the cores well.
const outcomes = await pMap(runs, (run) => run(), { concurrency: short ? 6 : 3 })
const passed = outcomes.filter((outcome) => outcome === 'passed').length
console.log(`${passed} of ${outcomes.length} runs passed in ${secondsSince(0)}`)
process.exit(outcomes.includes('FAILED') ? 1 : 0)
