import { STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'
import type { ErrorBody } from '@dueday/api'

const MALFORMED: [number, ErrorBody] = [400, { code: 'bad_request', message: 'This is not HTTP' }]

const ANSWERS: Record<string, [number, ErrorBody]> = {
  HPE_HEADER_OVERFLOW: [431, { code: 'too_large', message: 'The address or a header is too long' }],
  ERR_HTTP_REQUEST_TIMEOUT: [
    408,
    { code: 'timeout', message: 'The request took too long to arrive' },
  ],
}

/** Gives what never reaches a route the same form of error as the rest. */
export function answerUnreadable({ code }: { code: string }, socket: Socket): void {
  const [status, error] = ANSWERS[code] ?? MALFORMED
  const body = JSON.stringify(error)
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ]
  if (socket.writable) socket.write([...head, '', body].join('\r\n'))
  socket.destroy()
}
