import type { Notification } from '@dueday/api'

export interface PushGateway {
  register(token: string, userId: string): Promise<void>
  /** May be called again for one notification after a failure or a crash; its id stays the same. */
  send(userId: string, notification: Notification): Promise<void>
}

export interface LocalPushGateway extends PushGateway {
  sent: { userId: string; notification: Notification }[]
  /** The latest token of each user. */
  tokens: Map<string, string>
}

/** Delivers nothing, and remembers at least the last `keep` alerts that it was given. */
export function createLocalPushGateway(keep: number): LocalPushGateway {
  const sent: LocalPushGateway['sent'] = []
  const tokens = new Map<string, string>()
  return {
    sent,
    tokens,
    async register(token, userId) {
      tokens.set(userId, token)
    },
    async send(userId, notification) {
      if (sent.push({ userId, notification }) > 2 * keep) sent.splice(0, keep)
    },
  }
}
