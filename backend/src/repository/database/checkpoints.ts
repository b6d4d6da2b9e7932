// A commit is durable once it is in SQLite's log. Copying the log into the database takes a tenth
// of a second or more, which SQLite would spend inside a commit, holding up every request.
import { once } from 'node:events'
import { statSync } from 'node:fs'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'
import type BetterSqlite3 from 'better-sqlite3'

// As text, because the server is bundled into one file.
const THREAD = `
  const { parentPort, workerData: { driver, file } } = require('node:worker_threads')
  const connection = new (require(driver))(file, { fileMustExist: true })
  connection.pragma('synchronous = FULL')
  parentPort.postMessage(connection.pragma('wal_checkpoint(PASSIVE)'))
  parentPort.once('message', () => {
    connection.pragma('wal_checkpoint(PASSIVE)')
    connection.close()
  })`

export interface Checkpoints {
  /** Starts one if the log is long. It resolves at once, unless writers must wait for one to end. */
  beforeWriting(): Promise<void>
  finish(): Promise<void>
}

/** Takes over the connection's automatic checkpoints, at the same length of log. */
export function checkpointInBackground(connection: BetterSqlite3.Database): Checkpoints {
  const file = connection.name
  const setting = (name: string) => Number(connection.pragma(name, { simple: true }))
  const logPages = setting('wal_autocheckpoint')
  const logBytes = logPages * setting('page_size')
  // The file is cut back when the log starts over, so a longer file means a longer log.
  connection.pragma(`journal_size_limit = ${logBytes}`)
  // SQLite's own checkpoint remains, for when the thread fails or falls behind.
  connection.pragma(`wal_autocheckpoint = ${4 * logPages}`)

  let running: Promise<void> | undefined
  let isHoldingWriters = false

  const isLong = () => (statSync(`${file}-wal`, { throwIfNoEntry: false })?.size ?? 0) > logBytes

  /** The log starts over only once all of it is copied, so writers wait for a short second pass. */
  async function checkpoint(): Promise<void> {
    const driver = createRequire(import.meta.url).resolve('better-sqlite3')
    const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData: { driver, file } })
    await once(thread, 'message')
    isHoldingWriters = true
    thread.postMessage('again')
    await once(thread, 'exit')
  }

  function handleEnd(): void {
    running = undefined
    isHoldingWriters = false
  }

  return {
    async beforeWriting() {
      if (isHoldingWriters) await running
      else if (!running && !connection.memory && isLong())
        running = checkpoint().then(handleEnd, handleEnd)
    },
    finish: async () => running,
  }
}
