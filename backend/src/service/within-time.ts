/** Stops waiting for `work` after `ms`. p-timeout would capture a stack for every call in a batch. */
export function withinTime<Result>(ms: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer within ${ms / 1000} s`)), ms)
    void work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
