import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { addBill, fillNewBill, listRows } from '../support/bills'
import { expect, expectAccessible, openApp, test } from '../support/fixtures'

const pdf = (name: string, buffer = Buffer.from('%PDF-1.4\n%%EOF\n')) => ({
  name,
  mimeType: 'application/pdf',
  buffer,
})

async function attach(page: Page, file: ReturnType<typeof pdf>, button = 'attach-file') {
  const chooser = page.waitForEvent('filechooser')
  await page.getByTestId(button).click()
  await (await chooser).setFiles(file)
}

test('a failed upload keeps the expense, and saving again sends the file', async ({
  page,
  standin,
}) => {
  const owner = await standin.signUp()
  await openApp(page, owner)
  await fillNewBill(page, { name: 'Rent', amount: '900' })
  await attach(page, pdf('Счёт "май".pdf'))
  await expect(page.getByTestId('attachment')).toContainText('Uploads when you save')

  await page.route(/\/attachments\?.*name=/, (route) => route.abort(), { times: 1 })
  await page.getByTestId('save').click()
  await expect(page.getByTestId('form-error')).toContainText('The expense is saved')
  await page.getByTestId('save').click()
  await listRows(page).click()
  await page.getByTestId('attachments').getByTestId('attachment').click()
  await expect(page.getByTestId('attachment-viewer')).toContainText('Счёт "май".pdf')
  expect((await owner.call('GET', '/expenses')).items).toHaveLength(1)
})

test('bad files are explained, and a photo is stored as a JPEG', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner, `/expense/${id}`)

  await attach(page, pdf('empty.pdf', Buffer.alloc(0)))
  await expect(page.getByText('This file is empty.')).toBeVisible()
  await attach(page, pdf('big.pdf', Buffer.alloc(11 * 1024 * 1024)))
  await expect(page.getByText('This file is larger than 10 MB.')).toBeVisible()
  await attach(page, pdf('text.pdf', Buffer.from('Only text')))
  await expect(page.getByTestId('upload-error')).toContainText('isn’t a JPEG, PNG or PDF')
  await expect(page.getByTestId('upload-error').getByRole('button')).toHaveCount(0)

  const shot = { name: 'shot.png', mimeType: 'image/png', buffer: await page.screenshot() }
  await attach(page, shot, 'attach-photo')
  await expect(page.getByTestId('attachment')).toHaveText([/Photo\.jpg.*KB/])
  const { items } = await owner.call('GET', `/attachments?expenseId=${id}`)
  expect(items).toMatchObject([{ kind: 'photo', mime: 'image/jpeg' }])
  await expectAccessible(page)

  await page.getByTestId('attachment').click()
  await expect(page.getByAltText('Photo.jpg')).toHaveAttribute('src', /^blob:/)
  await page.getByTestId('attachment-viewer').getByTestId('back').click()
  await page.getByTestId('remove-attachment').click()
  await page.getByTestId('confirm').click()
  await expect(page.getByTestId('attachment')).toHaveCount(0)
})

for (const hasViewer of [true, false]) {
  test(`a PDF can be read in a browser ${hasViewer ? 'with' : 'without'} a viewer`, async ({
    page,
    standin,
  }) => {
    await page.addInitScript(
      (value) => Object.defineProperty(navigator, 'pdfViewerEnabled', { value }),
      hasViewer,
    )
    const owner = await standin.signUp()
    const { id } = await addBill(owner)
    await openApp(page, owner, `/expense/${id}`)
    const lease = pdf('Lease.pdf')
    await attach(page, lease)
    await page.getByTestId('attachment').filter({ hasText: 'KB' }).click()

    if (hasViewer) await expect(page.getByTitle(lease.name)).toHaveAttribute('src', /^blob:/)
    else {
      const saved = page.waitForEvent('download')
      await page.getByTestId('download').click()
      expect((await saved).suggestedFilename()).toBe(lease.name)
      expect(await readFile(await (await saved).path())).toEqual(lease.buffer)
    }
  })
}

test('offline, attachments say that they need a connection', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner, `/expense/${id}`)
  await expect(page.getByTestId('attach-file')).toBeVisible()

  await page.context().setOffline(true)
  await expect(page.getByTestId('attachments')).toContainText('need a connection')
  await page.context().setOffline(false)
  await expect(page.getByTestId('attach-file')).toBeVisible()
})

/** Adds Exif that says "turn a quarter" and "northern latitude", as a phone's camera would. */
function withCameraExif(jpeg: Buffer) {
  const header = 'ffe1 0040 457869660000 4d4d002a00000008'
  const turned = '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000'
  const located = '0001 0001 0002 00000002 4e000000 00000000'
  const exif = Buffer.from([header, turned, located].join('').replaceAll(' ', ''), 'hex')
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)])
}

test('a photo is stored upright and without its location', async ({ page, standin }) => {
  const owner = await standin.signUp()
  const { id } = await addBill(owner)
  await openApp(page, owner, `/expense/${id}`)
  const clip = { x: 0, y: 0, width: 200, height: 100 }
  const buffer = withCameraExif(await page.screenshot({ type: 'jpeg', clip }))
  await attach(page, { name: 'bill.jpg', mimeType: 'image/jpeg', buffer })
  await expect(page.getByTestId('attachment')).toHaveText([/bill\.jpg.*KB/])

  await page.getByTestId('attachment').click()
  const picture = page.getByAltText('bill.jpg')
  await expect(picture).toHaveJSProperty('naturalWidth', 100)
  await expect(picture).toHaveJSProperty('naturalHeight', 200)
  const stored = await picture.evaluate(async ({ src }: HTMLImageElement) =>
    (await fetch(src)).text(),
  )
  expect(stored).toContain('JFIF')
  expect(stored).not.toContain('Exif')
})
