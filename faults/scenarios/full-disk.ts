import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import { chownSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { MAX_ATTACHMENT_BYTES } from '@dueday/api'
import { billFields } from '@dueday/sync/testing'
import { sql } from 'kysely'
import { openPostgres } from '../../backend/src/repository/database/postgres'
import { pdfUpload } from '../support/http'
import { scratchDirectory, startCluster, startInstallation } from '../support/installation'
import { assertTryLater, health, untilHealthy, watchLog } from '../support/outage-checks'
import type { Run, Scenario } from '../support/scenario'
import { until } from '../support/until'
import { startWorkload } from '../workload'
import { FIRST_DUE } from '../workload/devices'

const DISK_BYTES = 128 * 1024 * 1024

/** The tables go on the small disk. With its own log there too, PostgreSQL would stop altogether. */
async function databaseOn(disk: string, run: Run): Promise<string> {
  const cluster = await startCluster(run)
  const { uid, gid } = statSync(cluster.directory)
  chownSync(disk, uid, gid)
  const { db } = openPostgres(cluster.url)
  await sql`create tablespace small location ${sql.lit(disk)}`.execute(db)
  await sql`create database dueday tablespace small`.execute(db)
  await db.destroy()
  return new URL('/dueday', cluster.url).href
}

async function fillDisk(run: Run) {
  const disk = scratchDirectory(run)
  const mounting = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk])
  if (mounting.status !== 0) return run.skip('It needs the right to mount a tmpfs')
  run.defer(() => execFileSync('umount', ['--lazy', disk]))

  const location = run.database === 'sqlite' ? disk : await databaseOn(disk, run)
  const site = await startInstallation(run, { location })
  const size = run.short ? { payers: 2, households: 1 } : { payers: 15, households: 5 }
  const { studio, writers, moveTo, check } = await startWorkload(site, run, size)
  const { provider } = studio
  const addBill = () => provider.call('POST', '/expenses', billFields({ startDate: FIRST_DUE }))
  const upload = ({ id }: { id: string }) =>
    provider.send('POST', `/attachments?expenseId=${id}`, pdfUpload(MAX_ATTACHMENT_BYTES - 100))
  const bill = await addBill()

  const log = watchLog(site)
  await writers.during(async (failures) => {
    const ballast = join(disk, 'ballast')
    assert.throws(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' })
    moveTo(1, 'wednesday')
    // The files have some room left inside them, which these use up.
    let answer = await upload(bill)
    while (answer.status === 201) answer = await upload(bill)
    assertTryLater(answer, 'storage_unavailable')
    await until('writes to be refused', () => failures.length >= 40)
    assertTryLater(await health(site), 'storage_unavailable')
    await provider.call('GET', `/expenses/${bill.id}`)
    await log.untilReported('storage')

    rmSync(ballast)
    await untilHealthy(site)
    assert.equal((await upload(await addBill())).status, 201)
    for (const failure of failures) assertTryLater(failure, 'storage_unavailable')
    run.report(
      `${failures.length} writes told to try later while reads went on, ${log.assertCalm()}`,
    )
  })
  await check(1)
}

export const fullDisk: Scenario = { name: 'disk', run: fillDisk }
