import type { Random } from './random'

export const DATABASES = ['sqlite', 'postgres'] as const
export type DatabaseKind = (typeof DATABASES)[number]

/** One scenario's run on one database. */
export interface Run {
  database: DatabaseKind
  short: boolean
  seed: number
  random: Random
  report(line: string): void
  /** Says why the run cannot be made on this machine. */
  skip(reason: string): void
  /** Steps run last to first when the run ends, however it ends. */
  defer(step: () => unknown): void
}

export interface Scenario {
  name: string
  /** Both, unless given. */
  databases?: readonly DatabaseKind[]
  /** The short form runs it on this one alone. */
  shortOn?: DatabaseKind
  /** Rejects if a promise of the product is broken. */
  run(run: Run): Promise<void>
}
