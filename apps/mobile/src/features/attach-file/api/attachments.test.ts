import { File, Paths } from 'expo-file-system'
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData'
import PhoneFormData from 'react-native/Libraries/Network/FormData'
import { api } from '@/shared/api'
import { uploadAttachments } from './attachments'

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData')

test('an upload is a form that Expo’s fetch can encode, with a file name and the bytes', async () => {
  global.FormData = installFormDataPatch(PhoneFormData)
  const post = jest.spyOn(api, 'POST').mockResolvedValue({ response: { ok: true } })
  const file = new File(Paths.cache, 'picked.pdf')
  file.write('%PDF-1.4')

  await uploadAttachments('rent', [{ id: 'a', kind: 'file', name: 'Lease.pdf', uri: file.uri }])

  const { body } = await convertFormDataAsync(post.mock.calls[0][1].bodySerializer(), 'edge')
  expect(new TextDecoder().decode(body)).toMatch(
    /name="file"; filename="picked.pdf".*\r\n\r\n%PDF-1.4\r\n--edge--/s,
  )
})
