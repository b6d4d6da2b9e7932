// Yours to fill (billing).
import type { Feature } from './feature'

export const billing: Feature = {}
