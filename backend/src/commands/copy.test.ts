import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'
import type { Db } from '../repository/database/database'
import { openSqlite } from '../repository/database/sqlite'
import { onPostgres } from '../testing/database'
import { everyRow } from '../testing/every-row'
import { FIXTURES } from '../testing/fixture/stored'
import { buildProgram, install } from '../testing/installation'

const program = await buildProgram()

describe.runIf(onPostgres)('copying into PostgreSQL', () => {
  async function setUp() {
    const installation = await install(program)
    installation.placeFile(FIXTURES.at(-1).file)
    async function inSource<Result>(run: (db: Db) => Promise<Result>) {
      const { db } = openSqlite(installation.file)
      return run(db).finally(() => db.destroy())
    }
    const inTarget = () => everyRow(installation.connect().db)
    return { ...installation, inSource, inTarget, copy: () => installation.run(['copy']) }
  }

  test('moves every row of every table, and only once', async () => {
    const { copy, inSource, inTarget } = await setUp()
    // More than one batch holds.
    const users = await inSource((db) => db.selectFrom('users').select('id').execute())
    const edits = Array.from({ length: 9000 }, (_, n) => ({
      userId: users[0]!.id,
      editId: String(n).padStart(80, 'я'),
    }))
    await inSource((db) => db.insertInto('appliedEdits').values(edits).execute())

    expect(await copy()).toMatchObject({ code: 0, stderr: '' })
    const rows = await inSource(everyRow)
    expect(await inTarget()).toEqual(rows)

    expect(await copy()).toMatchObject({ code: 1, stderr: expect.stringContaining('not empty') })
    expect(await inTarget()).toEqual(rows)
  })

  test('refuses while a server has the source open', async () => {
    const { copy, start, inTarget } = await setUp()
    const server = await start(['api'], { DATABASE_URL: '' })
    expect((await copy()).stderr).toContain('is in use. Stop the server first')
    expect(await inTarget()).toEqual({})

    await server.kill()
    expect((await copy()).code).toBe(0)
  })

  test('leaves no row behind when a late one fails, so that it can be run again', async () => {
    const { copy, inSource, inTarget } = await setUp()
    const setCreatedAt = (value: unknown) =>
      inSource((db) => sql`update subscriptions set "createdAt" = ${value}`.execute(db))
    await setCreatedAt('never')
    expect(await copy()).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('subscriptions'),
    })
    expect(Object.values(await inTarget()).flat()).toEqual([])

    await setCreatedAt(1)
    expect((await copy()).code).toBe(0)
  })
})

test('copying needs a target', async () => {
  const { run } = await install(program, false)
  expect((await run(['copy'])).stderr).toMatch(/^DATABASE_URL must name/)
})
