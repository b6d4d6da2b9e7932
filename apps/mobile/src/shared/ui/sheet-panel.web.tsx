import { Box } from './primitives'
import type { SheetPanelProps } from './sheet-panel'

/** The browser animates this one, so opening it loads no gesture or animation library. */
export function SheetPanel({ onClose, children }: SheetPanelProps) {
  return (
    <Box className="flex-1 items-center justify-end">
      <div className="absolute inset-0 bg-scrim" onClick={onClose} />
      <Box className="slide-in max-h-[92%] w-full max-w-120 rounded-t-sheet bg-card pt-4">
        {children}
      </Box>
    </Box>
  )
}
