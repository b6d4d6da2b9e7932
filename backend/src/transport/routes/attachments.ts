import {
  attachmentListQuerySchema,
  attachmentNameSchema,
  attachmentSchema,
  idParamsSchema as params,
  MAX_ATTACHMENT_BYTES,
  pageSchema,
  uploadQuerySchema,
} from '@dueday/api'
import multipart from '@fastify/multipart'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import {
  addAttachment,
  listAttachments,
  openAttachment,
  ownAttachment,
  removeAttachment,
} from '../../service/attachments/attachments'
import { fileRefusal, readContent } from '../../service/attachments/content'
import { Refusal } from '../../service/refusal'
import { noContent, type Routes } from '../api'

const FILE_HEADERS = {
  'cache-control': 'private, no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
}

/** RFC 8187, which leaves fewer characters bare than `encodeURIComponent` does. */
function disposition(name: string): string {
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  )
  return `attachment; filename*=UTF-8''${encoded}`
}

async function receiveFile(request: FastifyRequest) {
  try {
    const part = await request.file()
    if (!part) throw fileRefusal('invalid', 'no_file')
    const name = attachmentNameSchema.catch('attachment').parse(part.filename)
    return { name, content: await readContent(part.file) }
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusal('invalid', 'no_file')
  }
}

export const attachmentRoutes: Routes = async (api, context) => {
  // The byte past the limit is how `readContent` learns that the file goes on.
  const limits = { fileSize: MAX_ATTACHMENT_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 }
  await api.register(multipart, { limits })

  api.post(
    '/attachments',
    {
      schema: {
        querystring: uploadQuerySchema,
        consumes: ['multipart/form-data'],
        // For the contract only: the body is streamed, so it is absent when schemas are checked.
        body: z.object({ file: z.file() }).nullish(),
        response: { 201: attachmentSchema },
      },
    },
    async (request, reply) => {
      // What is left of a refused body is never read, so the connection cannot be used again.
      reply.header('connection', 'close')
      const { name, content } = await receiveFile(request)
      const upload = { name, ...request.query }
      return reply.code(201).send(await addAttachment(context, request.user.id, upload, content))
    },
  )

  api.get(
    '/attachments',
    {
      schema: {
        querystring: attachmentListQuerySchema,
        response: { 200: pageSchema(attachmentSchema) },
      },
    },
    ({ user, query }) => listAttachments(context, user.id, query.expenseId),
  )

  api.get(
    '/attachments/:id',
    { schema: { params, response: { 200: attachmentSchema } } },
    (request) => ownAttachment(context, request.user.id, request.params.id),
  )

  api.get('/attachments/:id/file', { schema: { params } }, async (request, reply) => {
    const { name, mime, bytes } = await openAttachment(context, request.user.id, request.params.id)
    const headers = { ...FILE_HEADERS, 'content-disposition': disposition(name) }
    return reply.headers(headers).type(mime).send(bytes)
  })

  api.delete(
    '/attachments/:id',
    { schema: { params, response: noContent } },
    async (request, reply) => {
      await removeAttachment(context, request.user.id, request.params.id)
      return reply.code(204).send()
    },
  )
}
