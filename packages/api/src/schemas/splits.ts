// Yours to fill (splits).
import type { SplitView } from '@dueday/domain'
import { z } from 'zod'

export const splitViewSchema = z.object({
  id: z.string(),
  expenseId: z.string(),
  ownerId: z.string(),
}) satisfies z.ZodType<SplitView>
