import { expect, it } from 'vitest'
import { newsOf } from './news'
import { story } from './testing/story'

type Story = ReturnType<typeof story>
const FEB = '2027-02-01'
const both = (message: string) => [`a ${message}`, `b ${message}`]

it.each<[string, (rent: Story) => unknown, string[]]>([
  ['a new price', (rent) => rent.change({ amountMinor: 9900 }), both('shareChanged')],
  ['a price that moves only the owner’s share', (rent) => rent.change({ amountMinor: 9001 }), []],
  ['a new currency', (rent) => rent.change({ currency: 'EUR' }), both('shareChanged')],
  ['a new cycle', (rent) => rent.change({ cycle: 'weekly' }), both('splitRescheduled')],
  ['a new note', (rent) => rent.change({ note: 'private' }), []],
  ['a corrected date', (rent) => rent.correct(FEB, 12000), both('shareOnDateChanged')],
  [
    'a skip',
    (rent) => rent.edit({ kind: 'mark', dates: [{ dueDate: FEB, state: 'skipped' }] }),
    both('splitDateSkipped'),
  ],
  [
    'the owner paying',
    (rent) => rent.edit({ kind: 'mark', dates: [{ dueDate: FEB, state: 'paid' }] }),
    [],
  ],
  ['a pause', (rent) => rent.change({ status: 'paused' }), both('splitPaused')],
  ['a cancellation', (rent) => rent.change({ status: 'cancelled' }), both('splitCancelled')],
  ['a deletion', (rent) => rent.edit({ kind: 'delete' }), both('splitDeletedOwing')],
  ['a leaver', (rent) => rent.exit('b', 'left'), ['a shareChanged', 'owner splitLeft']],
  ['a removal', (rent) => rent.exit('b', 'removed'), ['a shareChanged', 'b splitRemovedOwing']],
])('tells the people affected by %s', (_, change, expected) => {
  const rent = story().equally('a', 'b').on('2027-02-10')
  const before = rent.split
  change(rent)
  const news = newsOf(before, rent.split, rent.today)
  expect(news.map(({ userId, alert }) => `${userId} ${alert.message}`)).toEqual(expected)
})
