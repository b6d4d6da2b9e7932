import { existsSync } from 'node:fs'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import manifest from '../../package.json'
import { buildProgram, install } from './testing/installation'
import { freePort } from './testing/postgres-cluster'

const program = await buildProgram()

test('help, the version and a mistyped command start nothing', async () => {
  const { run, file } = await install(program, false)
  const help = await run(['--help'])
  for (const word of ['api', 'worker', 'backup', 'restore', 'copy', 'DATABASE_URL']) {
    expect(help.stdout).toContain(`  ${word} `)
  }
  expect((await run(['--version'])).stdout).toBe(`${manifest.version}\n`)
  expect((await run(['wroker'])).stderr).toContain('Did you mean worker')
  expect(existsSync(file)).toBe(false)
})

test('a bad setting gets one line that names it', async () => {
  const { run, start } = await install(program, false)
  const away = `postgres://owner:secret@127.0.0.1:${await freePort()}/dueday`
  const taken = new URL((await start()).url).port
  for (const [setting, line] of [
    [{ PORT: 'eighty' }, /^PORT must be a number from 0 to 65535\n$/],
    [{ PORT: taken }, /^PORT can’t be used: .*in use.*\n$/],
    [{ DUEDAY_DATA: program }, /^DUEDAY_DATA can’t be used: .+\n$/],
    [{ DATABASE_URL: away }, /^DATABASE_URL can’t be used: connect ECONNREFUSED [\d.:]+\n$/],
  ] as const) {
    const { code, stderr } = await run([], setting)
    expect([code, stderr]).toEqual([1, expect.stringMatching(line)])
  }
})

test('a database of a newer release is refused', async () => {
  const { run, start, connect } = await install(program)
  await (await start()).stop()
  await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00Z')`.execute(
    connect().db,
  )
  const { code, stderr } = await run(['worker'])
  expect([code, stderr]).toEqual([1, expect.stringContaining('A newer Dueday wrote this database')])
})
