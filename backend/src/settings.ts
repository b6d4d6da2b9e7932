import { resolve } from 'node:path'
import { z } from 'zod'

const proxiesSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) =>
      entries.every(
        (entry) =>
          z
            .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
            .safeParse(entry).success,
      ),
    'must list the proxies’ addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  )

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({ error: 'must be a number from 0 to 65535' })
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  DUEDAY_DATA: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }).optional(),
  MAIL_FROM: z.string().default('Dueday <dueday@localhost>'),
  TRUST_PROXY: proxiesSchema.optional(),
})

/** Ends the process with one line that names the setting at fault. */
export function refuseSetting(name: string, problem: unknown): never {
  console.error(
    `${name} ${problem instanceof Error ? `can’t be used: ${problem.message}` : problem}`,
  )
  process.exit(1)
}

export function loadSettings() {
  const given = Object.entries(process.env).filter(([, value]) => value?.trim())
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given))
  if (error) refuseSetting(String(error.issues[0]?.path[0]), error.issues[0]?.message)
  return {
    host: data.HOST,
    port: data.PORT,
    dataDirectory: resolve(data.DUEDAY_DATA),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
  }
}

export type Settings = ReturnType<typeof loadSettings>
