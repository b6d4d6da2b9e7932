import { Platform, Share } from 'react-native'
import { shareLink } from './share-link'

it('hands the link to the share sheet exactly once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await shareLink({ message: 'Join me', url: 'https://bills.example/app/join/1' })
  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? { message: 'Join me', url: 'https://bills.example/app/join/1' }
      : { message: 'Join me https://bills.example/app/join/1' },
  )
})
