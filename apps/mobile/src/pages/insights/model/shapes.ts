import type { CategoryCost, MonthAmount } from '@dueday/domain'
import type { ColorToken } from '@dueday/tokens'
import { scaleBand, scaleLinear } from 'd3-scale'
import { arc, pie } from 'd3-shape'
import { categoryColorToken } from '@/entities/category'

/** A filled SVG path. */
export type Shape = { path: string; color: ColorToken; opacity?: number }

/** The shapes are placed from `origin`, which is the top left corner unless given. */
export type Drawing = { width: number; height: number; origin?: number; shapes: Shape[] }

const CORNER_RADIUS = 5
const MIN_BAR_HEIGHT = 2
const UNCHOSEN_OPACITY = 0.5
// Keeps the top of the axis a whole number of minor units.
const MIN_AXIS_TOP = 100

function bar(x: number, width: number, floor: number, height: number): string {
  const r = Math.min(CORNER_RADIUS, height, width / 2)
  const side = height - r
  return `M${x},${floor}v${-side}q0,${-r} ${r},${-r}h${width - 2 * r}q${r},0 ${r},${r}v${side}Z`
}

/** The round amount at the top of the bar chart. */
export function axisTop(months: MonthAmount[]): number {
  const highest = Math.max(MIN_AXIS_TOP, ...months.map(({ amountMinor }) => amountMinor))
  const [, top = highest] = scaleLinear([0, highest], [0, 1]).nice(4).domain()
  return top
}

export function barDrawing(
  months: MonthAmount[],
  chosen: number,
  { width, height }: Pick<Drawing, 'width' | 'height'>,
): Drawing {
  const floor = height - 1
  const x = scaleBand([...months.keys()], [0, width])
    .paddingInner(0.3)
    .paddingOuter(0.15)
  const heightOf = scaleLinear([0, axisTop(months)], [0, floor])
  const lines = [0, floor / 2, floor].map((y): Shape => ({
    path: `M0,${y}h${width}v1H0Z`,
    color: 'border',
  }))
  const bars = months.flatMap(({ amountMinor }, index): Shape[] => {
    if (amountMinor === 0) return []
    const tall = Math.max(MIN_BAR_HEIGHT, heightOf(amountMinor))
    const path = bar(x(index) ?? 0, x.bandwidth(), floor, tall)
    // The first hides the lines, which would show through a faint bar.
    return [
      { path, color: 'card' },
      { path, color: 'primary', opacity: index === chosen ? 1 : UNCHOSEN_OPACITY },
    ]
  })
  return { width, height, shapes: [...lines, ...bars] }
}

export function pieDrawing(categories: CategoryCost[], size: number): Drawing {
  const radius = size / 2
  const slices = pie<CategoryCost>()
    .value(({ amountMinor }) => amountMinor)
    .padAngle(0.02)
  const outline = arc().cornerRadius(CORNER_RADIUS)
  const shapes = slices(categories).map((slice) => ({
    path: outline({ ...slice, innerRadius: radius * 0.7, outerRadius: radius }) ?? '',
    color: categoryColorToken(slice.data.category),
  }))
  return { width: size, height: size, origin: radius, shapes }
}
