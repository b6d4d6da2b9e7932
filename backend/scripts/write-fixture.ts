// Lives two months through the API, then keeps the database in fixtures/, with what the server
// answered at the end. The files are named after the last migration.
import { existsSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { sql } from 'kysely'
import { openSqlite } from '../src/repository/database/sqlite'
import { migrations } from '../src/repository/migrations'
import { openHousehold } from '../src/testing/fixture/household'
import { readEverything } from '../src/testing/fixture/read-everything'
import { openStage } from '../src/testing/fixture/stage'
import { openStudio } from '../src/testing/fixture/studio'

const NOW = '2027-03-03T12:00:00Z'

const name = `schema-${Object.keys(migrations).at(-1)?.slice(0, 3)}`
const path = (type: string) =>
  fileURLToPath(new URL(`../fixtures/${name}.${type}`, import.meta.url))
if (existsSync(path('sqlite'))) {
  console.error(`${path('sqlite')} exists, and a released fixture is never rewritten`)
  process.exit(1)
}

const database = openSqlite(':memory:')
const stage = await openStage(database, '2027-01-06T08:00:00Z')
const household = await openHousehold(stage)
const studio = await openStudio(stage)

await stage.moveTo('2027-02-01T10:00:00Z')
await household.firstOfFebruary()
await studio.firstOfFebruary()

await stage.moveTo(NOW)
const unfinished = { ...(await household.lastDay(Date.parse(NOW))), ...(await studio.lastDay()) }
stage.post.isDown = true
const code = await stage.askForCode('invited')

const answers: Record<string, unknown> = {}
for (const [role, token] of Object.entries(stage.tokens)) {
  answers[role] = await readEverything(stage.client(token))
}

await sql`vacuum into ${path('sqlite')}`.execute(database.db)
const record = { now: NOW, tokens: stage.tokens, code, ...unfinished, answers }
writeFileSync(path('json'), `${JSON.stringify(record)}\n`)
console.log(`Wrote ${path('sqlite')}`)
