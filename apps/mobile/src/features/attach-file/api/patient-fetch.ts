// 10 MB takes far longer on a weak signal than other calls may.
const TRANSFER_TIMEOUT_MS = 120_000

export const patientFetch = (request: Request) =>
  fetch(request, { signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS) })
