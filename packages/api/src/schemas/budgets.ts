// Yours to fill (insights).
import type { Budget } from '@dueday/domain'
import { z } from 'zod'

export const budgetSchema = z.object({ id: z.string() }) satisfies z.ZodType<Budget>
