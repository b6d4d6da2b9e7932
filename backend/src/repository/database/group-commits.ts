import { CompiledQuery } from 'kysely'
import type { Database, Db } from './database'

interface Waiting {
  /** Resolves to the function that hands over its result once the commit is on disk. */
  run(db: Db): Promise<() => void>
  reject(error: unknown): void
}

const SAVEPOINT = CompiledQuery.raw('savepoint member')
const UNDO = CompiledQuery.raw('rollback to member')
const RELEASE = CompiledQuery.raw('release member')

/**
 * Runs the transactions that arrive in one turn of the event loop under a single commit, each in a
 * savepoint of its own. They share one flush to disk, and waiting for that turn keeps a job's
 * batches from starving requests.
 */
export function groupCommits(connection: Db): Database['transaction'] {
  let waiting: Waiting[] = []

  async function runAlone(db: Db, member: Waiting) {
    await db.executeQuery(SAVEPOINT)
    const answer = await member.run(db).catch(async (error: unknown) => {
      // After a full disk SQLite has ended the whole transaction, and every member fails.
      await db.executeQuery(UNDO).catch(() => Promise.reject(error))
      return () => member.reject(error)
    })
    await db.executeQuery(RELEASE)
    return answer
  }

  async function commitWaiting() {
    const group = waiting
    waiting = []
    const answers: (() => void)[] = []
    let cause: unknown
    try {
      await connection.transaction().execute(async (db) => {
        try {
          for (const member of group) answers.push(await runAlone(db, member))
        } catch (error) {
          // Kysely's rollback fails in turn, and would hide this.
          cause = error
          throw error
        }
      })
      for (const answer of answers) answer()
    } catch (error) {
      for (const member of group) member.reject(cause ?? error)
    }
  }

  return (run) =>
    new Promise((resolve, reject) => {
      const member: Waiting = {
        reject,
        async run(db) {
          const result = await run(db)
          return () => resolve(result)
        },
      }
      if (waiting.push(member) === 1) setImmediate(commitWaiting)
    })
}
