import { createTransport } from 'nodemailer'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** False where mail is only printed, so that people are told to share links themselves. */
  reachesPeople: boolean
  /** A crash can repeat a mail that was under way. Its `id` then stays the same. */
  send(mail: Mail, id: string): Promise<void>
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 }
  const transport = createTransport({ url, ...timeouts }, { from })
  const domain = from.match(/@([\w.-]+)/)?.[1] ?? 'localhost'
  return {
    reachesPeople: true,
    async send({ to, subject, text }, id) {
      // Mailboxes drop a second mail with the same Message-ID.
      const messageId = `<${id}@${domain}>`
      await transport.sendMail({ to: { name: '', address: to }, subject, text, messageId })
    },
  }
}

export const consoleMailer: Mailer = {
  reachesPeople: false,
  async send({ to, subject, text }) {
    // A bill's name must not be able to send commands to the operator's terminal.
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`.replace(/(?!\n)\p{Cc}/gu, ' '))
  },
}
