function localeOn(languageTag) {
  jest.resetModules()
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }] }))
  return require('./device').LOCALE
}

afterEach(() => jest.restoreAllMocks())

it.each([
  ['de-DE', 'de-DE'],
  ['ar-EG', 'ar-EG'],
  ['en-US@posix', 'en-US'],
])('formats for a device in %s as %s', (languageTag, locale) => {
  expect(localeOn(languageTag)).toBe(locale)
})

it('formats as English where the engine will not write Latin digits', () => {
  jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValue('١')
  expect(localeOn('ar-EG')).toBe('en')
})
