import { createTransport } from 'nodemailer'

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** False where mail is only printed, so that people are told to share links themselves. */
  reachesPeople: boolean
  send(mail: Mail): Promise<void>
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 }
  const transport = createTransport({ url, ...timeouts }, { from })
  return {
    reachesPeople: true,
    async send({ to, subject, text }) {
      await transport.sendMail({ to: { name: '', address: to }, subject, text })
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
