import { formatInstant } from '@dueday/dates'
import { formatMoney } from '@dueday/money'
import escapeHtml from 'escape-html'
import {
  DECLINING_CARD,
  type CardField,
  type CardForm,
  type CardProblems,
} from '../../gateways/billing/test-card'
import type { CheckoutOrder } from '../../service/billing/checkouts'
import { PAGE_STYLE } from './page-style'

const LOCALE = 'en-US'

const PER = { weekly: 'a week', monthly: 'a month', quarterly: 'a quarter', yearly: 'a year' }

// The expiry takes a numeric keypad, which has no slash, so it is also read without one.
const FIELDS = {
  cardNumber: { label: 'Card number', autocomplete: 'cc-number', hint: '' },
  expiry: { label: 'Expiry', autocomplete: 'cc-exp', hint: 'MM/YY' },
  cvc: { label: 'Security code', autocomplete: 'cc-csc', hint: 'CVC' },
}

const PROBLEMS = {
  cardNumber: 'That is not a valid card number. Check its digits.',
  expiry: 'Enter the expiry as MM/YY.',
  expired: 'This card has expired.',
  cvc: 'Enter the 3 or 4 digits.',
}

function page(content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Dueday checkout</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main>${content}</main></body>
</html>`
}

function field(name: CardField, value: string, problems: CardProblems): string {
  const { label, autocomplete, hint } = FIELDS[name]
  const problem = problems[name]
  const invalid = problem ? ` aria-invalid="true" aria-describedby="${name}-problem"` : ''
  return `<div>
<label for="${name}">${label}</label>
<input id="${name}" name="${name}" value="${escapeHtml(value)}" placeholder="${hint}" autocomplete="${autocomplete}" inputmode="numeric" maxlength="40" required${invalid}>
${problem ? `<p id="${name}-problem" class="problem" role="alert">${PROBLEMS[problem]}</p>` : ''}
</div>`
}

function terms({ chargeAt, timeZone, replacesCard }: CheckoutOrder, price: string) {
  if (chargeAt === null) {
    return {
      when: `${price} is charged now.`,
      action: replacesCard ? 'Save card and pay' : 'Subscribe and pay',
    }
  }
  const date = formatInstant(chargeAt, timeZone, LOCALE, 'medium')
  return {
    when: `Nothing is charged until ${date}.`,
    action: replacesCard ? 'Save card' : 'Subscribe',
  }
}

/** The security code is never sent back. */
export function formPage(order: CheckoutOrder, typed?: CardForm, problems: CardProblems = {}) {
  const price = formatMoney(order.amountMinor, order.currency, LOCALE)
  const { when, action } = terms(order, price)
  return page(`<header>
<p class="muted" dir="auto">${escapeHtml(order.businessName)}</p>
<h1 dir="auto">${escapeHtml(order.planName)}</h1>
<p><span class="figure">${price}</span> ${PER[order.interval]}</p>
<p class="muted">${when} Cancel at any time.</p>
</header>
<form class="card" method="post">
${field('cardNumber', typed?.cardNumber ?? '', problems)}
<div class="pair">${field('expiry', typed?.expiry ?? '', problems)}${field('cvc', '', problems)}</div>
<button>${action}</button>
</form>
<p class="notice"><strong>Test mode.</strong> No money moves. <span>4242 4242 4242 4242</span> pays and <span>${DECLINING_CARD}</span> is declined, with any future expiry and any code.</p>`)
}

export function messagePage(title: string, message: string): string {
  return page(`<div class="card" role="status">
<h1>${escapeHtml(title)}</h1>
<p class="muted">${escapeHtml(message)}</p>
</div>
<p class="notice"><strong>Test mode.</strong> No money moves.</p>`)
}
