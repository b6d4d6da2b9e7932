export const REQUEST_TIMEOUT_MS = 15_000
export const MAX_EDITS_PER_SYNC = 200
