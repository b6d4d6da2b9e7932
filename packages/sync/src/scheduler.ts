const POLL_MS = 15_000
const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 60_000

export type SyncScheduler = ReturnType<typeof syncScheduler>

/** Runs `sync` on request and then at intervals, backing off while it fails. `sync` says if it worked. */
export function syncScheduler(sync: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let running: Promise<unknown> = Promise.resolve()
  let next: Promise<boolean> | undefined
  let failures = 0
  let polling = false

  async function run() {
    next = undefined
    clearTimeout(timer)
    const worked = await sync()
    failures = worked ? 0 : failures + 1
    const wait = worked ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS)
    if (polling) timer = setTimeout(request, wait)
    return worked
  }

  /** Resolves after a sync that began after this call. Calls made while one runs share the next. */
  function request(): Promise<boolean> {
    next ??= running.then(run)
    running = next
    return next
  }

  return {
    request,
    resume() {
      polling = true
      failures = 0
      void request()
    },
    pause() {
      polling = false
      clearTimeout(timer)
    },
  }
}
