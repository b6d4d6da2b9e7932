// Yours to fill (billing).
import type { PayerSubscription } from '@dueday/domain'
import { z } from 'zod'

export const payerSubscriptionSchema = z.object({
  id: z.string(),
}) satisfies z.ZodType<PayerSubscription>
