import fc from 'fast-check'

const DRAWS = 10_007

/** The seed settles the choices. Where the processes stand at a given moment is up to the machine. */
export function createRandom(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: DRAWS })
  let drawn = 0
  const below = (limit: number) => (draws[drawn++ % DRAWS] ?? 0) % limit
  return {
    below,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
  }
}

export type Random = ReturnType<typeof createRandom>
