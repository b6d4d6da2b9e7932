import { afterEach, expect, it, vi } from 'vitest'

afterEach(() => vi.unstubAllEnvs())

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'shows 1 August as itself in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone)
    // A formatter keeps the zone that it was made in, and the module keeps its formatters.
    vi.resetModules()
    const { formatDate } = await import('./format')
    expect(formatDate('2027-08-01', 'en-US')).toBe('Aug 1, 2027')
    expect(formatDate('2027-08', 'en-US', 'monthYear')).toBe('August 2027')
  },
)
