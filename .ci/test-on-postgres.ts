// Runs the backend's tests, or those that the arguments name, on a throwaway PostgreSQL cluster.
import { spawnSync } from 'node:child_process'
import { startPostgres } from '../backend/src/testing/postgres-cluster'

// Ctrl-C ends the tests alone, so that the cluster is still removed.
process.on('SIGINT', () => {})

const named = process.argv.slice(2)
const cluster = await startPostgres({ settings: { fsync: 'off', max_connections: 300 } })
const { status } = spawnSync(
  'npx',
  ['vitest', 'run', ...(named.length > 0 ? named : ['backend'])],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  },
)
await cluster.stop()
process.exitCode = status ?? 1
