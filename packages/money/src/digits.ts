const DIGIT = /\p{Nd}/u

// Unicode keeps each script's digits in one run from zero to nine.
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0
  let place = 0
  while (DIGIT.test(String.fromCodePoint(codePoint - place - 1))) place += 1
  return String(place % 10)
}

/** Rewrites the digits of any script, and full-width forms, in ASCII. */
export function toAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, digitValue)
}
