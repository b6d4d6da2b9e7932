import type { Page } from '@playwright/test'
import { LONG_NAME } from './records'

/** Sets the browser's own font size, which the app follows as it does a phone's text size. */
export async function scaleText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page)
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } })
}

/** Text that leaves its box, is cut off or tiny, or breaks in a word. A long name may end in "…". */
export const findLayoutFaults = (page: Page) => page.evaluate(layoutFaults, LONG_NAME)

// This runs in the page, so it can use nothing from outside itself.
function layoutFaults(longName: string): string[] {
  const SLACK = 2
  const LEAST_SIZE = 11.9
  const LEAST_ROOM = 140
  const MAY_BREAK = /[@/]/
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body
  const faults = new Set<string>()

  function boxesOf(text: Text, from: number, to: number) {
    const range = new Range()
    range.setStart(text, from)
    range.setEnd(text, to)
    return [...range.getClientRects()].filter(({ width }) => width > 0)
  }

  function escapeOf(element: Element, lines: DOMRect[]) {
    for (let holder: Element | null = element; holder; holder = holder.parentElement) {
      const { display, position, overflowX, overflowY } = getComputedStyle(holder)
      if (display === 'inline' || display === 'contents') continue
      if (overflowX === 'auto') return
      const box = holder.getBoundingClientRect()
      const outside = lines.some(({ left, right, top, height }) => {
        const middle = top + height / 2
        const beside = left < box.left - SLACK || right > box.right + SLACK
        // A glyph's box is higher than its line, so only its middle half must be inside.
        const past =
          middle - height / 4 < box.top - SLACK || middle + height / 4 > box.bottom + SLACK
        return beside || (past && overflowY !== 'auto')
      })
      if (outside) return overflowX === 'visible' ? 'overflows' : 'is cut off'
      if (overflowY === 'auto' || position === 'fixed') return
    }
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (texts.nextNode()) {
    const text = texts.currentNode as Text
    const holder = text.parentElement
    if (!holder?.checkVisibility({ opacityProperty: true })) continue
    if (holder.closest('[aria-hidden=true], textarea')) continue

    const size = parseFloat(getComputedStyle(holder).fontSize) * holder.currentCSSZoom
    if (size < LEAST_SIZE) faults.add(`"${text.data}" is only ${size} px`)

    const words = [...text.data.matchAll(/[^\s-]+/g)]
    for (const { 0: word, index } of text.data.includes(longName) ? words.slice(0, 1) : words) {
      const lines = boxesOf(text, index, index + word.length)
      const escape = escapeOf(holder, lines)
      if (escape) faults.add(`"${text.data}" ${escape}`)
      const isBroken = new Set(lines.map(({ top }) => top)).size > 1
      if (isBroken && !MAY_BREAK.test(word)) faults.add(`"${word}" is broken across lines`)
    }
  }

  for (const area of root.querySelectorAll('div')) {
    const scrolls = area.scrollHeight > area.clientHeight + SLACK
    if (scrolls && area.clientHeight < LEAST_ROOM && getComputedStyle(area).overflowY === 'auto') {
      faults.add(`only ${area.clientHeight} px are left to scroll in`)
    }
  }
  return [...faults]
}
