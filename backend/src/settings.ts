import { resolve } from 'node:path'
import { z } from 'zod'

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DUEDAY_DATA: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Dueday <dueday@localhost>'),
  TRUST_PROXY: z.string().optional(),
})

export function readSettings(environment: NodeJS.ProcessEnv) {
  const values = environmentSchema.parse(environment)
  return {
    host: values.HOST,
    port: values.PORT,
    dataDirectory: resolve(values.DUEDAY_DATA),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    trustProxy: values.TRUST_PROXY,
  }
}

export type Settings = ReturnType<typeof readSettings>
