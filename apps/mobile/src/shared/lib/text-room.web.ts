import { useSyncExternalStore } from 'react'

const USUAL_FONT_SIZE = 16

// A media query's em is the browser's own font size, and reading one forces no layout.
function watch(width: number) {
  const query = matchMedia(`(width < ${width / USUAL_FONT_SIZE}em)`)
  let { matches } = query
  query.addEventListener('change', (event) => (matches = event.matches))
  return {
    read: () => matches,
    subscribe(listener: () => void) {
      query.addEventListener('change', listener)
      return () => query.removeEventListener('change', listener)
    },
  }
}

const watches: Record<number, ReturnType<typeof watch>> = {}
const watchFor = (width: number) => (watches[width] ??= watch(width))

export function useIsNarrowerThan(width: number): boolean {
  const { subscribe, read } = watchFor(width)
  return useSyncExternalStore(subscribe, read)
}
