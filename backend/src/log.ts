import { pino, type Logger } from 'pino'

// Output may go to a file on a disk that is full. Those lines are lost, but the process lives on.
process.stdout.on('error', () => {})

/** pino's own stream would try a failed write again for ever. */
export function createLog(): Logger {
  return pino({ level: 'warn' }, process.stdout)
}
