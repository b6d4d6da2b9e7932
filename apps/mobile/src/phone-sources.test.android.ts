// Node and Chromium run all of these, so no other test would notice that a phone cannot.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const PACKAGES = join(__dirname, '../../../packages')

const lines = [__dirname, ...readdirSync(PACKAGES).map((name) => join(PACKAGES, name, 'src'))]
  .flatMap((root) => readdirSync(root, { recursive: true }).map((path) => join(root, path)))
  .filter((path) => /\.tsx?$/.test(path) && !/\.(?:web|test)\.|\btesting\b/.test(path))
  .flatMap((path) =>
    readFileSync(path, 'utf8')
      .split('\n')
      .map((line, index) => ({ at: `${path}:${index + 1}`, line })),
  )
  .filter(({ line }) => !/^\s*(?:\/\/|\/?\*|\{\/\*)/.test(line))

test.each([
  ['a method that Hermes lacks', /\.toSorted\(|\b(?:Object|Map)\.groupBy|Array\.fromAsync/],
  ['an iterator helper', /\.(?:keys|values|entries)\(\)\.(?!next\b)\w+\(/],
  ['a part of Intl that Hermes lacks', /Intl\.(?!Collator|DateTimeF|NumberF|PluralRules)\w/],
  ['a part of Intl that iOS lacks', /formatToParts|formatRange|notation: 'compact'/],
  [
    'a class that only a browser knows, without `web:`',
    /className=.*(?<![\w:-])(?:(?:grid|sticky|fixed|truncate)[ "']|(?:grid|break|whitespace|divide|space|cursor|overflow-[xy])-|hover:)/,
  ],
])('the code that phones run does not use %s', (_, pattern) => {
  expect(lines.length).toBeGreaterThan(0)
  expect(lines.filter(({ line }) => pattern.test(line))).toEqual([])
})
