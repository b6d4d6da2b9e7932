// Yours to fill (insights).
import type { Feature } from './feature'

export const deletion: Feature = {}
