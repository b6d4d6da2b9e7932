import { decimalsOf, isCurrency, MAX_AMOUNT_MINOR } from './currencies'
import { toAsciiDigits } from './digits'
import { usesDecimalComma } from './format'

export { toAsciiDigits }

export type AmountProblem =
  | 'empty'
  | 'malformed'
  | 'negative'
  | 'otherCurrency'
  | 'tooManyDecimals'
  | 'tooLarge'

export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; problem: AmountProblem }

const MAX_LENGTH = 60
const NUMBER_WITH_LABELS = /^(\D*\p{L}\.|\D*?) ?([.,]?\d(?:[\d., ]*\d)?)(?:[.,]-?)? ?(\D*)$/u
// Letters that scale a number ("5k", "2 mil") are not currency labels and must not be dropped.
const CURRENCY_LABEL =
  /^(?:[a-z]{0,4} ?\p{Sc}[a-z]{0,2}|r|rs|rp|rm|kr|fr|ft|zł|kč|lei|tl|р|руб|грн|лв|円|元|원|\p{sc=Arabic}[\p{sc=Arabic}. ]{0,4})?\.?$/iu
const GROUPED = /^[1-9]\d{0,2}(?: \d{3})+$|^[1-9]\d?(?: \d{2})+ \d{3}$/

function read(number: string, decimalMark: '.' | ',') {
  const [grouped = '', fraction = '', ...rest] = number.split(decimalMark)
  const whole = grouped.replace(/[.,]/g, ' ')
  if (rest.length > 0 || /\D/.test(fraction)) return undefined
  if (whole.includes(' ') && !GROUPED.test(whole)) return undefined
  return { whole: whole.replaceAll(' ', ''), fraction }
}

function labelProblem(label: string, currency: string): AmountProblem | undefined {
  const code = label.toUpperCase()
  if (/[-−–(]/.test(label)) return 'negative'
  if (isCurrency(code)) return code === currency ? undefined : 'otherCurrency'
  return CURRENCY_LABEL.test(label) ? undefined : 'malformed'
}

/** Reads an amount as people type or paste it. Zero is allowed; the locale settles `1,234`. */
export function parseAmount(typed: string, currency: string, locale: string): ParsedAmount {
  if (typed.length > MAX_LENGTH) return { ok: false, problem: 'malformed' }
  const text = toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/٫/g, usesDecimalComma(locale) ? ',' : '.')
    .replace(/[\s'’٬]+/g, ' ')
    .trim()
  if (text === '') return { ok: false, problem: 'empty' }

  const [, before = '', number = '', after = ''] = NUMBER_WITH_LABELS.exec(text) ?? []
  const problem = labelProblem(before.trim(), currency) ?? labelProblem(after, currency)
  if (problem) return { ok: false, problem }

  const [withPoint, withComma] = [read(number, '.'), read(number, ',')]
  const reading = usesDecimalComma(locale) ? (withComma ?? withPoint) : (withPoint ?? withComma)
  if (!number || !reading) return { ok: false, problem: 'malformed' }

  const decimals = decimalsOf(currency)
  if (reading.fraction.length > decimals) return { ok: false, problem: 'tooManyDecimals' }
  const amount = BigInt(reading.whole + reading.fraction.padEnd(decimals, '0'))
  if (amount > MAX_AMOUNT_MINOR) return { ok: false, problem: 'tooLarge' }
  return { ok: true, amountMinor: Number(amount) }
}
