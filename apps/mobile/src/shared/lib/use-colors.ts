import { palettes, type Palette } from '@dueday/tokens'
import { useUniwind } from 'uniwind'

/** The current theme's colours, for what a class name cannot reach (icons, charts). */
export function useColors(): Palette {
  return palettes[useUniwind().theme]
}
