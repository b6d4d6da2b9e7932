import { setImmediate as nextTurn } from 'node:timers/promises'
import { CompiledQuery } from 'kysely'
import type { Checkpoints } from './checkpoints'
import type { Database, Db } from './database'

interface Member {
  /** Resolves to the function that hands over its result once the commit is on disk. */
  run(db: Db): Promise<() => void>
  reject(error: unknown): void
}

// Requests wait while a group runs, so a long one is closed and the rest form the next.
const GROUP_MS = 15
const QUIET_TURN_MS = 0.2
const MAX_TURNS = 10

const SAVEPOINT = CompiledQuery.raw('savepoint member')
const UNDO = CompiledQuery.raw('rollback to member')
const RELEASE = CompiledQuery.raw('release member')

/** Node accepts one connection a turn and reads it in the next, so a long group leaves a queue. */
async function letRequestsIn(): Promise<void> {
  for (let turns = 0, quiet = 0; turns < MAX_TURNS && quiet < 2; turns += 1) {
    const start = performance.now()
    await nextTurn()
    quiet = performance.now() - start < QUIET_TURN_MS ? quiet + 1 : 0
  }
}

async function runInSavepoint(db: Db, member: Member) {
  await db.executeQuery(SAVEPOINT)
  const answer = await member.run(db).catch(async (error: unknown) => {
    // After a full disk SQLite has ended the whole transaction, and every member fails.
    await db.executeQuery(UNDO).catch(() => Promise.reject(error))
    return () => member.reject(error)
  })
  await db.executeQuery(RELEASE)
  return answer
}

/**
 * Runs the transactions that arrive in one turn of the event loop under a single commit. They share
 * one flush to disk, and waiting for that turn keeps a job's batches from starving requests.
 */
export function groupCommits(connection: Db, checkpoints: Checkpoints) {
  const waiting: Member[] = []
  let committing: Promise<void> | undefined

  async function commitGroup() {
    const group: Member[] = []
    const answers: (() => void)[] = []
    async function runMembers(db: Db) {
      const closesAt = performance.now() + GROUP_MS
      for (let member; performance.now() < closesAt && (member = waiting.shift());) {
        // A savepoint copies each page before it changes. The first member has nobody to spare.
        const isFirst = group.push(member) === 1
        answers.push(await (isFirst ? member.run(db) : runInSavepoint(db, member)))
      }
    }
    try {
      await checkpoints.beforeWriting()
      await connection.transaction().execute(runMembers)
      for (const answer of answers) answer()
    } catch (error) {
      const failed = group.length > 0 ? group : waiting.splice(0)
      for (const member of failed) member.reject(error)
    }
  }

  async function commitWaiting() {
    await nextTurn()
    while (waiting.length > 0) {
      const start = performance.now()
      await commitGroup()
      await (performance.now() - start < GROUP_MS ? nextTurn() : letRequestsIn())
    }
    committing = undefined
  }

  const transaction: Database['transaction'] = (run) =>
    new Promise((resolve, reject) => {
      waiting.push({
        reject,
        async run(db) {
          const result = await run(db)
          return () => resolve(result)
        },
      })
      committing ??= commitWaiting()
    })

  return { transaction, finish: async () => committing }
}
