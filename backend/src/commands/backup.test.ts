import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { MAX_EXPENSES } from '@dueday/domain'
import { expect, test } from 'vitest'
import { onPostgres } from '../testing/database'
import { everyRow } from '../testing/every-row'
import { address, PASSWORD } from '../testing/fixture/stage'
import { FIXTURES } from '../testing/fixture/stored'
import { buildProgram, install, scratchFolder, send } from '../testing/installation'
import { monthlyBill } from '../testing/server'

const program = await buildProgram()
const SUCCESS = { code: 0, stderr: '' }
const refusal = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) })

test('a backup taken during writes is of one instant, and restores', async () => {
  const live = await install(program)
  const { url } = await live.start()
  const account = { email: address('owner'), password: PASSWORD }
  const { token } = (await send(`${url}/auth/signup`, account)).body
  const saved: string[] = []
  async function addBill() {
    const { status, body } = await send(`${url}/expenses`, monthlyBill(), token)
    expect(status).toBeLessThan(300)
    saved.push(body.id)
  }
  await Promise.all(Array.from({ length: 250 }, addBill))

  const folder = scratchFolder()
  const backup = join(folder, 'backup.sqlite')
  const backingUp = live.run(['backup', backup])
  while (!existsSync(backup) && saved.length < MAX_EXPENSES) await addBill()
  expect(await backingUp).toMatchObject(SUCCESS)
  expect(statSync(backup).mode & 0o777).toBe(0o600)

  const restored = await install(program)
  expect(await restored.run(['restore', backup])).toMatchObject(SUCCESS)
  expect(readdirSync(folder)).toEqual(['backup.sqlite'])
  const { db } = restored.connect()
  const ids = (await db.selectFrom('expenses').select('id').execute()).map(({ id }) => id).sort()
  expect(ids).toEqual(saved.slice(0, Math.max(250, ids.length)).sort())
  const changes = await db
    .selectFrom('changes')
    .select('recordId')
    .where('kind', '=', 'expense')
    .execute()
  expect(changes.map(({ recordId }) => recordId).sort()).toEqual(ids)
  const again = await restored.start()
  expect((await send(`${again.url}/expenses/${ids[0]}`, undefined, token)).body.name).toBe('Rent')
})

test('every row comes through a backup, into either database', async () => {
  const [source, same, sqlite] = [
    await install(program),
    await install(program),
    await install(program, false),
  ]
  const backup = join(scratchFolder(), 'daily/backup.sqlite')
  await source.run(['restore', FIXTURES.at(-1).file])
  expect(await source.run(['backup', backup])).toMatchObject(SUCCESS)
  const rows = await everyRow(source.connect().db)
  expect(rows.storedFiles).toHaveLength(1)
  for (const target of [same, sqlite]) {
    await target.run(['restore', backup])
    expect(await everyRow(target.connect().db)).toEqual(rows)
  }
})

test('neither command replaces anything', async () => {
  const { run, connect } = await install(program)
  await run(['restore', FIXTURES[0].file])
  const rows = await everyRow(connect().db)
  expect(await run(['restore', FIXTURES[0].file])).toMatchObject(
    refusal(onPostgres ? 'not empty' : 'already exists'),
  )
  expect(await everyRow(connect().db)).toEqual(rows)

  const notes = join(scratchFolder(), 'notes.txt')
  writeFileSync(notes, 'Keep this')
  expect(await run(['backup', notes])).toMatchObject(refusal('already exists'))
  expect(readFileSync(notes, 'utf8')).toBe('Keep this')
})

test('a missing or damaged source is refused, and leaves nothing behind', async () => {
  const { run } = await install(program)
  const folder = scratchFolder()
  const file = join(folder, 'backup.sqlite')
  expect(await run(['backup', file])).toMatchObject(refusal('no Dueday database'))
  expect(readdirSync(folder)).toEqual([])

  for (const damaged of [
    '',
    'Some text. '.repeat(100),
    readFileSync(FIXTURES[0].file).subarray(0, 300_000),
  ]) {
    writeFileSync(file, damaged)
    expect(await run(['restore', file])).toMatchObject(refusal(file))
  }
  expect(await run(['restore', FIXTURES[0].file])).toMatchObject(SUCCESS)
})
