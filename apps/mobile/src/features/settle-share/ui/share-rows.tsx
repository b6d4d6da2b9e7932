import type { Period, SplitView } from '@dueday/domain'
import { ShareRow } from './share-row'

type Props = { split: SplitView; period: Period; limit?: number }

/** Who has paid one due date. A former member's view knows nobody but them and the owner. */
export function ShareRows({ split, period, limit }: Props) {
  const people = new Map(split.seats.map((seat) => [seat.id, seat]))
  return period.lines.slice(0, limit).map((line) => {
    const person = people.get(line.seat)
    return person && <ShareRow key={line.seat} {...{ split, period, line, person }} />
  })
}
