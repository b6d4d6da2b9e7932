import { formatDate } from '@dueday/dates'
import type { AlertSubject } from '@dueday/domain'
import { formatMoney } from '@dueday/money'
import type { i18n } from 'i18next'

export interface AlertText {
  readonly title: string
  readonly body: string
}

function readableParams(params: AlertSubject['params'], locale: string) {
  const readable = { ...params }
  for (const [name, value] of Object.entries(params)) {
    if (name.endsWith('Minor')) {
      const amount = formatMoney(Number(value), String(params.currency), locale)
      readable[name.slice(0, -'Minor'.length)] = amount
    } else if (name === 'date' || name.endsWith('Date')) {
      readable[name] = formatDate(String(value), locale, 'weekday')
    } else if (name === 'month') {
      readable[name] = formatDate(String(value), locale, 'month')
    }
  }
  return readable
}

const MAX_REMEMBERED = 1000
// Every payer of a plan is told the same, and i18next takes longer than storing the alert does.
const remembered = new WeakMap<i18n, Map<string, AlertText>>()

/**
 * The words of an alert, for the inbox, a notification or a mail. A parameter `xMinor` is offered
 * to the text as `x`, in `currency`; `date`, `xDate` and `month` are formatted.
 */
export function describeAlert(
  texts: i18n,
  { message, params }: Pick<AlertSubject, 'message' | 'params'>,
  locale: string,
): AlertText {
  const known = remembered.get(texts) ?? new Map<string, AlertText>()
  const key = JSON.stringify([texts.language, locale, message, params])
  const said = known.get(key)
  if (said) return said

  const replace = readableParams(params, locale)
  // An app older than the server may not know the wording.
  const say = (part: keyof AlertText) =>
    texts.t([`alerts:${message}.${part}`, `alerts:unknown.${part}`], { replace, defaultValue: '' })
  const text = { title: say('title'), body: say('body') }
  if (known.size >= MAX_REMEMBERED) known.clear()
  remembered.set(texts, known.set(key, text))
  return text
}
