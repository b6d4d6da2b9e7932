// Yours to fill (splits).
import type { Feature } from './feature'

export const splits: Feature = {}
