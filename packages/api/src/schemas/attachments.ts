// Yours to fill (insights).
import { z } from 'zod'

export const attachmentSchema = z.object({ id: z.string() })
