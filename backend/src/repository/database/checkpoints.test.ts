import { mkdtempSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { checkpointInBackground } from './checkpoints'
import { connectSqlite } from './sqlite'

const LOG_PAGES = 100
const PAGE_BYTES = 4096

function openWithLongLog() {
  const folder = mkdtempSync(join(tmpdir(), 'dueday-checkpoints-'))
  const file = join(folder, 'test.sqlite')
  const connection = connectSqlite(file)
  onTestFinished(() => {
    connection.close()
    rmSync(folder, { recursive: true })
  })
  connection.pragma(`wal_autocheckpoint = ${LOG_PAGES}`)
  const checkpoints = checkpointInBackground(connection)
  const write = (pages) =>
    connection.exec(`insert into pages values (zeroblob(${pages * PAGE_BYTES}))`)
  connection.exec('create table pages (content blob)')
  write(2 * LOG_PAGES)
  const pagesIn = (ending) => statSync(file + ending).size / PAGE_BYTES
  const rows = () => connection.prepare('select count(*) from pages').pluck().get()
  return { file, checkpoints, write, pagesIn, rows }
}

it('copies a long log beside the writer, and then starts it over', async () => {
  const { checkpoints, write, pagesIn, rows } = openWithLongLog()
  await checkpoints.beforeWriting()
  write(1)
  await checkpoints.finish()
  expect(pagesIn('')).toBeGreaterThan(2 * LOG_PAGES)

  write(1)
  expect(pagesIn('-wal')).toBeLessThanOrEqual(LOG_PAGES)
  expect(rows()).toBe(3)
})

it('goes on writing when the thread fails', async () => {
  const { file, checkpoints, write, rows } = openWithLongLog()
  rmSync(file)
  await checkpoints.beforeWriting()
  await checkpoints.finish()
  write(1)
  expect(rows()).toBe(2)
})
