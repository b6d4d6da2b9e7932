import '@/shared/i18n/setup'
import { reviewSplit } from './review'
import { addressesIn, evenTexts, newMember, type SplitValues } from './values'

const price = { amountMinor: 10000, currency: 'USD' }

function review(method: SplitValues['method'], ...rows: [email: string, text?: string][]) {
  const members = rows.map(([email, text = '']) => ({
    ...newMember(email),
    percent: text,
    fixed: text,
  }))
  return reviewSplit({ method, members, includeRunningPeriod: false }, price, true)
}

const [OWNER, MEMBER] = ['owner@standin.test', 'member@standin.test']

it('leaves a blank row out, and asks for someone to share with', () => {
  expect(review('equal', [OWNER], [' ']).reason).toBe('Add at least one other person')
  const { reason, members } = review('equal', [OWNER], [''], [MEMBER])
  expect(reason).toBeNull()
  expect(members.map(({ shareMinor }) => shareMinor)).toEqual([5000, null, 5000])
})

it('says what fixed shares must total and what is left', () => {
  expect(review('fixed', [OWNER, '50'], [MEMBER, '49,00'])).toMatchObject({
    reason: 'Shares must total 100.00',
    left: 100,
  })
})

it('shows each typed percentage as money while they do not add up', () => {
  const { members, left } = review('percent', [OWNER, '12,5'], [MEMBER, '90 %'])
  expect([members.map(({ shareMinor }) => shareMinor), left]).toEqual([[1250, 9000], -250])
})

it('puts each mistake beside its field', () => {
  const { members, reason } = review(
    'fixed',
    [OWNER, '100'],
    [' Owner@Standin.test', '0'],
    ['nobody', '0.001'],
  )
  expect(members[1]?.emailError).toBe('This address is already in the split')
  expect(members[2]).toMatchObject({
    emailError: expect.stringContaining('Enter an email address'),
    weightError: 'USD has 2 decimal places',
  })
  expect(reason).not.toBeNull()
})

it('divides evenly with the remainder on the owner', () => {
  expect(evenTexts('percent', 3, price)).toEqual(['33.34', '33.33', '33.33'])
})

it('finds the addresses in a pasted list', () => {
  expect(addressesIn(`Owner <${OWNER}>; ${MEMBER},`)).toEqual([OWNER, MEMBER])
})
