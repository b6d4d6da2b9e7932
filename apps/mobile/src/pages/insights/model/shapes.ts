import type { CategoryCost, MonthAmount } from '@dueday/domain'
import type { ColorToken } from '@dueday/tokens'
import { scaleBand, scaleLinear } from 'd3-scale'
import { arc, pie } from 'd3-shape'
import { categoryColorToken } from '@/entities/category'

/** A filled SVG path. */
export type Shape = { path: string; color: ColorToken }

/** The shapes are placed from `origin`, which is the top left corner unless given. */
export type Drawing = { width: number; height: number; origin?: number; shapes: Shape[] }

const BAR_RADIUS = 4
const MIN_BAR_HEIGHT = 2
// Keeps the middle of the axis a whole number of minor units.
const MIN_AXIS_TOP = 100

function bar(x: number, width: number, floor: number, height: number): string {
  const r = Math.min(BAR_RADIUS, height, width / 2)
  const side = height - r
  return `M${x},${floor}v${-side}q0,${-r} ${r},${-r}h${width - 2 * r}q${r},0 ${r},${r}v${side}Z`
}

/** The amounts at the top, the middle and the foot of the bar chart. */
export function axisOf(months: MonthAmount[]): [number, number, number] {
  const highest = Math.max(MIN_AXIS_TOP, ...months.map(({ amountMinor }) => amountMinor))
  const [, top = highest] = scaleLinear([0, highest], [0, 1]).nice(4).domain()
  return [top, top / 2, 0]
}

export function barDrawing(months: MonthAmount[], width: number, height: number): Drawing {
  const axis = axisOf(months)
  const floor = height - 1
  const x = scaleBand(
    months.map(({ month }) => month),
    [0, width],
  )
    .paddingInner(0.3)
    .paddingOuter(0.15)
  const heightOf = scaleLinear([0, axis[0]], [0, floor])
  const lines = axis.map((amount): Shape => ({
    path: `M0,${floor - heightOf(amount)}h${width}v1H0Z`,
    color: 'border',
  }))
  const bars = months.flatMap(({ month, amountMinor }, index): Shape | [] => {
    if (amountMinor === 0) return []
    return {
      path: bar(
        x(month) ?? 0,
        x.bandwidth(),
        floor,
        Math.max(MIN_BAR_HEIGHT, heightOf(amountMinor)),
      ),
      color: index === months.length - 1 ? 'ink' : 'primary',
    }
  })
  return { width, height, shapes: [...lines, ...bars] }
}

export function pieDrawing(categories: CategoryCost[], size: number): Drawing {
  const radius = size / 2
  const slices = pie<CategoryCost>()
    .value(({ amountMinor }) => amountMinor)
    .padAngle(0.02)
  const outline = arc().cornerRadius(BAR_RADIUS)
  const shapes = slices(categories).map((slice) => ({
    path: outline({ ...slice, innerRadius: radius * 0.62, outerRadius: radius }) ?? '',
    color: categoryColorToken(slice.data.category),
  }))
  return { width: size, height: size, origin: radius, shapes }
}
