import { Box } from './primitives'
import type { ScrollProps } from './scroll'

export function Scroll({ horizontal, className = '', tabIndex, children, ...props }: ScrollProps) {
  return (
    <div
      tabIndex={tabIndex}
      className={`box ${horizontal ? 'scroll-across' : 'scroll-down'} ${className}`}
    >
      <Box className={props.contentContainerClassName} style={props.contentContainerStyle}>
        {children}
      </Box>
    </div>
  )
}
