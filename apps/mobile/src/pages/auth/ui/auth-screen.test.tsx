import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { startSession } from '@/entities/session'
import { api } from '@/shared/api'
import { SignInScreen, SignUpScreen } from './auth-screen'

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({}) }))
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-NZ', currencyCode: 'NZD' }],
  getCalendars: () => [{ timeZone: 'Pacific/Auckland' }],
}))
jest.mock('@/entities/session', () => ({
  useSession: () => ({ status: 'signed-out' }),
  startSession: jest.fn(),
}))

const session = { token: 'token', user: { id: 'user' } }
const answer = (data) => ({ data, response: { ok: true } })
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const press = (name) => fireEvent.press(screen.getByRole('button', { name }))

jest.mock('@/shared/api', () => ({
  ...jest.requireActual('@/shared/api'),
  api: { POST: jest.fn(), PUT: jest.fn() },
}))
beforeEach(() => jest.clearAllMocks())

it("signs up with the phone's zone and currency", async () => {
  api.POST.mockResolvedValue(answer(session))
  render(<SignUpScreen />)
  type('Email', ' Owner@Standin.test ')
  type('Password', 'long enough')
  press('Create account')

  await waitFor(() => expect(startSession).toHaveBeenCalledWith(session))
  expect(api.POST).toHaveBeenCalledWith('/auth/signup', {
    body: {
      email: 'owner@standin.test',
      password: 'long enough',
      timeZone: 'Pacific/Auckland',
      defaultCurrency: 'NZD',
    },
  })
})

it("puts the server's refusal beside its field and keeps what was typed", async () => {
  const error = { code: 'invalid', message: 'Check the fields', fields: { email: 'Not this one' } }
  api.POST.mockResolvedValue({ error, response: { ok: false, status: 422 } })
  render(<SignInScreen />)
  type('Email', 'owner@standin.test')
  type('Password', 'long enough')
  press('Sign in')

  expect(await screen.findByTestId('email-error')).toHaveTextContent('Not this one')
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough')
})

it('says where the code is on a server with no mail, and explains a revoked password', async () => {
  api.POST.mockResolvedValueOnce(answer({ mailed: false }))
  api.POST.mockResolvedValueOnce(answer({ ...session, passwordRevoked: true }))
  api.PUT.mockResolvedValue(answer(undefined))
  render(<SignInScreen />)
  type('Email', 'owner@standin.test')
  press('Email me a code instead')
  await screen.findByText(/printed the code for owner@standin.test/)
  type('Code', '123 456')
  press('Continue')

  await screen.findByText(/we removed its old password/)
  expect(startSession).not.toHaveBeenCalled()
  type('New password', 'a new password')
  press('Save password')

  await waitFor(() => expect(startSession).toHaveBeenCalled())
  expect(api.PUT).toHaveBeenCalledWith('/me/password', {
    body: { password: 'a new password' },
    headers: { Authorization: 'Bearer token' },
  })
})
