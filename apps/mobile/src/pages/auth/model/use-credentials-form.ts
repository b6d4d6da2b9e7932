import { emailSchema, logInSchema, signUpSchema } from '@dueday/api'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { startSession } from '@/entities/session'
import { requestCode, type SentCode } from '@/features/verify-email'
import { api, unwrap } from '@/shared/api'
import { applyFieldErrors, submitForm } from '@/shared/lib/forms'
import { deviceProfile } from './device-profile'

export type Purpose = 'signIn' | 'signUp'
export type CodeRequest = SentCode & { forgotPassword: boolean }

type Credentials = { email: string; password: string }
export type CredentialsOptions = {
  purpose: Purpose
  email: string
  onCodeSent: (request: CodeRequest) => void
}

const WAYS = {
  signIn: {
    schema: logInSchema,
    send: (body: Credentials) => unwrap(api.POST('/auth/login', { body })),
  },
  signUp: {
    schema: signUpSchema.pick({ email: true, password: true }),
    send: (credentials: Credentials) =>
      unwrap(api.POST('/auth/signup', { body: { ...deviceProfile(), ...credentials } })),
  },
}

export function useCredentialsForm({ purpose, email, onCodeSent }: CredentialsOptions) {
  const { schema, send } = WAYS[purpose]
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: '' } })
  const [isSendingCode, setIsSendingCode] = useState(false)

  async function sendCode({ forgotPassword }: { forgotPassword: boolean }) {
    form.clearErrors()
    if (!(await form.trigger('email', { shouldFocus: true }))) return
    setIsSendingCode(true)
    try {
      onCodeSent({
        ...(await requestCode(emailSchema.parse(form.getValues('email')))),
        forgotPassword,
      })
    } catch (error) {
      applyFieldErrors(form, error)
      setIsSendingCode(false)
    }
  }

  const submit = submitForm(form, async (credentials) => startSession(await send(credentials)))
  return { form, submit, sendCode, isSendingCode }
}
