import { join, resolve } from 'node:path'
import { z } from 'zod'
import { describeProblem } from './describe-problem'

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])

const proxiesSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every((entry) => proxySchema.safeParse(entry).success),
    'must list the proxies’ addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  )

const urlSchema = (protocol: RegExp, error: string) => z.url({ protocol, error }).optional()

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('the address to listen on (127.0.0.1)'),
  PORT: z.coerce
    .number({ error: 'must be a number from 0 to 65535' })
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe('the port (3000)'),
  DUEDAY_DATA: z.string().default('data').describe('the folder of the SQLite file (./data)'),
  DATABASE_URL: urlSchema(/^postgres(ql)?$/, 'must be a postgres:// URL').describe(
    'a postgres:// URL, used in place of SQLite',
  ),
  PUBLIC_URL: urlSchema(/^https?$/, 'must be an http(s):// URL').describe(
    'what links begin with (http://HOST:PORT)',
  ),
  SMTP_URL: urlSchema(/^smtps?$/, 'must be an smtp(s):// URL').describe(
    'an smtp(s):// URL; without it, mail is printed',
  ),
  MAIL_FROM: z.string().default('Dueday <dueday@localhost>').describe('the sender of mail'),
  TRUST_PROXY: proxiesSchema.optional().describe('the proxies’ addresses, separated by commas'),
})

export function describeSettings(): string {
  return Object.entries(environmentSchema.shape)
    .map(([name, { description }]) => `  ${name.padEnd(16)}${description}`)
    .join('\n')
}

/** Ends the process with one line that names the setting at fault. */
export function refuseSetting(name: string, problem: unknown): never {
  const lead = problem instanceof Error ? `${name} can’t be used:` : name
  console.error(`${lead} ${describeProblem(problem)}`)
  process.exit(1)
}

export function loadSettings() {
  const given = Object.entries(process.env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value)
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

export const sqliteFile = ({ dataDirectory }: Settings) => join(dataDirectory, 'dueday.sqlite')
