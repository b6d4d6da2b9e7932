import { describe, expect, it } from 'vitest'
import { palettes } from './palettes'

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const TEXT_ON = {
  ink: ['page', 'card', 'subtle', 'tint', 'danger-tint', 'warning-tint', 'success-tint'],
  muted: ['page', 'card', 'subtle', 'danger-tint', 'warning-tint', 'success-tint'],
  primary: ['page', 'card'],
  'on-primary': ['primary', 'danger'],
  'on-tint': ['tint'],
  danger: ['page', 'card', 'danger-tint'],
  warning: ['page', 'card', 'warning-tint'],
  success: ['page', 'card', 'success-tint'],
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(Object.entries(TEXT_ON))('keeps %s text at a contrast of 4.5', (text, grounds) => {
    expect(grounds.filter((ground) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([])
  })

  it.each(Object.keys(palette).filter((token) => token.startsWith('category-')))(
    'lets %s carry a white icon and stand out on a card',
    (token) => {
      expect(contrast(palette[token], palette.white)).toBeGreaterThanOrEqual(3)
      expect(contrast(palette[token], palette.card)).toBeGreaterThanOrEqual(3)
    },
  )
})

// After changing a colour, `vitest run packages/tokens --update` writes the style sheet again.
it('gives class names the same colours as code', async () => {
  const variants = Object.entries(palettes).flatMap(([theme, palette]) => [
    `    @variant ${theme} {`,
    ...Object.entries(palette).map(([token, value]) => `      --color-${token}: ${value};`),
    '    }',
  ])
  const lines = ['/* Written from palettes.ts by its test. */', '@layer theme {', '  :root {']
  await expect([...lines, ...variants, '  }', '}', ''].join('\n')).toMatchFileSnapshot('colors.css')
})
