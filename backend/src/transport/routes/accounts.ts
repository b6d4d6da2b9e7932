import {
  codeRequestSchema,
  codeSentSchema,
  logInSchema,
  passwordChangeSchema,
  profilePatchSchema,
  sessionSchema,
  signUpSchema,
  userSchema,
} from '@dueday/api'
import { redeemCode, sendCode } from '../../service/accounts/codes'
import { changePassword, logIn, signUp } from '../../service/accounts/passwords'
import { checkSession, endSession } from '../../service/accounts/sessions'
import { toUser, updateProfile } from '../../service/accounts/users'
import { Refusal } from '../../service/refusal'
import { noContent, type Routes } from '../api'
import { bearerToken } from '../authentication'

const config = { public: true }

export const accountRoutes: Routes = (api, context) => {
  api.post(
    '/auth/signup',
    { config, schema: { body: signUpSchema, response: { 201: sessionSchema } } },
    async ({ body, ip }, reply) => reply.code(201).send(await signUp(context, body, ip)),
  )

  api.post(
    '/auth/login',
    { config, schema: { body: logInSchema, response: { 200: sessionSchema } } },
    ({ body, ip }) => logIn(context, body, ip),
  )

  api.post(
    '/auth/code',
    {
      config,
      schema: { body: codeRequestSchema, response: { 200: sessionSchema.or(codeSentSchema) } },
    },
    async (request) => {
      const { code, ...account } = request.body
      if (code === undefined) {
        await sendCode(context, account.email, request.ip)
        return { mailed: context.mailer.reachesPeople }
      }
      const caller = await checkSession(context, bearerToken(request))
      const callerId = caller instanceof Refusal ? undefined : caller.user.id
      return redeemCode(context, { ...account, code }, request.ip, callerId)
    },
  )

  api.post(
    '/auth/logout',
    { config: { allowedWhileDeleting: true }, schema: { response: noContent } },
    async ({ session }, reply) => {
      await endSession(context, session)
      return reply.code(204).send()
    },
  )

  api.get('/me', { schema: { response: { 200: userSchema } } }, async ({ user }) => toUser(user))

  api.patch(
    '/me',
    { schema: { body: profilePatchSchema, response: { 200: userSchema } } },
    ({ user, body }) => updateProfile(context, user.id, body),
  )

  api.put(
    '/me/password',
    { schema: { body: passwordChangeSchema, response: { 200: userSchema } } },
    ({ session, body, ip }) => changePassword(context, session, body, ip),
  )
}
