import { randomUUID } from 'node:crypto'
import { request } from 'node:http'
import { pipeline } from 'node:stream/promises'
import { MAX_ATTACHMENT_BYTES } from '@dueday/api'
import { expect, onTestFinished, test } from 'vitest'
import { attachments } from '../../features/attachments'
import { monthlyBill, startServer } from '../../testing/server'
import { transactAs } from '../accounts/users'

const pdf = (size = 2000) => Buffer.concat([Buffer.from('%PDF-1.4\n')], size).fill(0xfe, 9)
const MULTIPART = 'multipart/form-data; boundary=edge'
const HEAD = '--edge\r\nContent-Disposition: form-data; name="file"; filename="счёт.pdf"\r\n\r\n'

async function setUp() {
  const server = await startServer()
  const owner = await server.signUp()
  const { id: expenseId } = await owner.post('/expenses', monthlyBill())
  const bearer = (user: any) => ({ authorization: `Bearer ${user.token}` })
  const post = (payload: any, query = {}, user = owner) =>
    server.api.inject({
      method: 'POST',
      url: `/attachments?${new URLSearchParams({ expenseId, ...query })}`,
      headers: { ...bearer(user), 'content-type': MULTIPART },
      payload,
    })
  const upload = (bytes: Buffer, query = {}, user = owner) =>
    post(Buffer.concat([Buffer.from(HEAD), bytes, Buffer.from('\r\n--edge--\r\n')]), query, user)
  const download = (id: string, user = owner) =>
    server.api.inject({ url: `/attachments/${id}/file`, headers: bearer(user) })
  const stored = () => server.context.db.selectFrom('storedFiles').select('key').execute()
  return { server, owner, expenseId, post, upload, download, stored }
}

test('a file of exactly 10 MB, named in Cyrillic with quotes, comes back intact', async () => {
  const { upload, download } = await setUp()
  const bytes = pdf(MAX_ATTACHMENT_BYTES)
  const name = `Счёт "май" (it's 100%).pdf`
  const added = (await upload(bytes, { name })).json()
  expect(added).toMatchObject({ name, mime: 'application/pdf', sizeBytes: bytes.length })

  const { rawPayload, headers } = await download(added.id)
  expect(rawPayload.equals(bytes)).toBe(true)
  const [, encoded] = String(headers['content-disposition']).split("UTF-8''")
  expect(encoded).toMatch(/^[\w.%]+$/)
  expect(decodeURIComponent(encoded!)).toBe(name)
  expect(headers['x-content-type-options']).toBe('nosniff')
  expect((await upload(pdf())).json().name).toBe('счёт.pdf')
})

test('each refusal names its cause and stores nothing', async () => {
  const { upload, post, stored } = await setUp()
  const reason = async (bytes: Buffer) => (await upload(bytes)).json().message
  expect(await reason(pdf(11 * 1024 * 1024))).toMatch(/larger than 10 MB/)
  expect(await reason(Buffer.alloc(0))).toMatch(/empty/)
  expect(await reason(Buffer.from('Only text'))).toMatch(/JPEG, PNG or PDF/)
  expect((await post('--edge--\r\n')).json().code).toBe('no_file')
  expect(await stored()).toEqual([])
})

test('the server hangs up on a file that goes on past the limit', async () => {
  const { server, owner, expenseId } = await setUp()
  const url = await server.api.listen({ host: '127.0.0.1', port: 0 })
  onTestFinished(() => server.api.close())
  let megabytes = 0
  function* huge() {
    yield Buffer.from(HEAD)
    for (; megabytes < 500; megabytes++) yield pdf(1024 * 1024)
  }
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': MULTIPART }
  const sending = request(`${url}/attachments?expenseId=${expenseId}`, { method: 'POST', headers })
  sending.on('response', (response) => response.resume())
  await pipeline(huge(), sending).catch(() => {})
  expect(megabytes).toBeGreaterThanOrEqual(10)
  // The sockets' buffers take in some megabytes that the server never reads.
  expect(megabytes).toBeLessThan(100)
})

test('of six uploads at once five are kept, and a repeated one counts once', async () => {
  const { owner, expenseId, upload } = await setUp()
  const id = randomUUID()
  await upload(pdf(), { id })
  const answers = await Promise.all(Array.from({ length: 5 }, () => upload(pdf())))
  const refused = answers.filter(({ statusCode }) => statusCode !== 201)
  expect(refused.map((answer) => answer.json().message)).toEqual([expect.stringMatching(/most 5/)])
  expect((await upload(pdf(), { id })).json().id).toBe(id)

  await owner.delete(`/attachments/${id}`)
  await owner.patch(`/expenses/${expenseId}`, { name: 'Flat' })
  const ids = (await owner.list(`/attachments?expenseId=${expenseId}`)).map((file) => file.id)
  expect(ids).toHaveLength(4)
  expect((await owner.get(`/expenses/${expenseId}`)).attachmentIds).toEqual(ids)
})

test('nobody but the owner reaches a file', async () => {
  const { server, expenseId, upload, download } = await setUp()
  const { id } = (await upload(pdf())).json()
  const other = await server.signUp('other@example.test')
  expect((await download(id, other)).statusCode).toBe(404)
  expect((await upload(pdf(), {}, other)).statusCode).toBe(404)
  expect((await other.send('GET', `/attachments?expenseId=${expenseId}`)).status).toBe(404)
  expect((await other.send('GET', `/attachments/${id}`)).status).toBe(404)
  expect((await other.send('DELETE', `/attachments/${id}`)).status).toBe(404)
  expect((await server.anonymous.send('GET', `/attachments/${id}/file`)).status).toBe(401)
})

test('files go with their expense, and all go with the account', async () => {
  const { server, owner, expenseId, upload, stored } = await setUp()
  const second = await owner.post('/expenses', monthlyBill())
  await upload(pdf())
  const kept = (await upload(pdf(), { expenseId: second.id })).json()

  await owner.delete(`/expenses/${expenseId}`)
  expect(await stored()).toEqual([{ key: kept.storageKey }])
  await transactAs(server.context, owner.id, attachments.hooks!.erase!)
  expect(await stored()).toEqual([])
})
