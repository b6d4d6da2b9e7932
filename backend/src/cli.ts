#!/usr/bin/env node
import { program } from 'commander'
import manifest from '../../package.json'
import { backUp } from './commands/backup'
import { copy } from './commands/copy'
import { restore } from './commands/restore'
import { describeProblem } from './describe-problem'
import { serve } from './serve'
import { describeSettings, loadSettings } from './settings'

// Databases and their backups are for their owner alone.
process.umask(0o077)

program
  .name('dueday')
  .description(`${manifest.description}.\nWith no command, it serves.`)
  .version(manifest.version)
  .helpCommand(true)
  .addHelpText('afterAll', `\nSettings, as environment variables:\n${describeSettings()}`)

program
  .command('serve')
  .description('run the API, the web app and the jobs')
  .action(() => serve(loadSettings()))

program
  .command('api')
  .description('run the API and the web app, and leave the jobs to a worker')
  .action(() => serve(loadSettings(), { role: 'api' }))

program
  .command('worker')
  .description('run the jobs alone: reminders, charges, mail and pushes')
  .action(() => serve(loadSettings(), { role: 'worker' }))

program
  .command('backup')
  .description('write all data to a new file, while the server runs')
  .argument('<file>')
  .action((file: string) => backUp(loadSettings(), file))

program
  .command('restore')
  .description('fill an empty installation from a backup')
  .argument('<file>')
  .action((file: string) => restore(loadSettings(), file))

program
  .command('copy')
  .description('copy SQLite in DUEDAY_DATA into an empty DATABASE_URL')
  .action(() => copy(loadSettings()))

// Commander's own default command would take a mistyped command for its argument.
const given = process.argv.slice(2)
await program
  .parseAsync(given.length > 0 ? given : ['serve'], { from: 'user' })
  .catch((error: unknown) => program.error(describeProblem(error)))
