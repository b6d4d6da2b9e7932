// Yours to fill (offline).
export type { paths } from './generated/paths'
