import { pino, type Logger } from 'pino'

/** Written through the console, because pino's own stream ends the process when its disk is full. */
export function createLog(): Logger {
  return pino({ level: 'warn' }, { write: (line) => console.log(line.trimEnd()) })
}
